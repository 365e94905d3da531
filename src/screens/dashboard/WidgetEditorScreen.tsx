import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { SortableList } from '../../components/SortableList';
import { SwitchRow } from '../../components/SwitchRow';
import { listWidgets } from '../../db/dashboard/widgetRepository';
import type { Widget } from '../../domain/dashboard/widgets';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { saveWidgets } from '../../services/dashboard/widgetService';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';
import { FormLoader } from '../common/FormLoader';
import { FormScreen, type FormOutcome } from '../common/FormScreen';
import { WIDGET_DEFINITIONS } from './widgetDefinitions';

const layoutSchema = z.object({ widgets: z.custom<Widget[]>() });

function WidgetEditor({ storedWidgets }: { storedWidgets: Widget[] }): ReactNode {
  const services = useServices();
  const { showSuccess } = useFeedback();
  const isNarrow = useIsNarrowLayout();
  const form = useSchemaForm(layoutSchema, { widgets: storedWidgets });
  const { field } = useController({ control: form.control, name: 'widgets' });

  async function submitLayout({ widgets }: { widgets: Widget[] }): Promise<FormOutcome> {
    await saveWidgets(services, widgets);
    showSuccess('Dashboard saved');
    return 'done';
  }

  function renderWidgetRow({ type, isVisible }: Widget): ReactNode {
    const { title, caption, icon, color } = WIDGET_DEFINITIONS[type];
    return (
      <SwitchRow
        title={title}
        caption={caption}
        icon={isNarrow ? undefined : icon}
        color={color}
        isOn={isVisible}
        onChange={(isOn) =>
          field.onChange(
            field.value.map((widget) => (widget.type === type ? { type, isVisible: isOn } : widget)),
          )
        }
      />
    );
  }

  return (
    <FormScreen
      title="Edit widgets"
      form={form}
      submitLabel="Save"
      onSubmit={submitLayout}
      isScrollable={false}
    >
      <SortableList
        header={<AppText variant="caption">Drag to reorder. Switch off what you don’t need.</AppText>}
        items={field.value}
        getItemKey={({ type }) => type}
        getItemLabel={({ type }) => WIDGET_DEFINITIONS[type].title}
        renderRow={renderWidgetRow}
        onReorder={field.onChange}
      />
    </FormScreen>
  );
}

export function WidgetEditorScreen(): ReactNode {
  return (
    <FormLoader loadData={listWidgets}>{(widgets) => <WidgetEditor storedWidgets={widgets} />}</FormLoader>
  );
}
