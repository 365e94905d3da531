import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { SortableList } from '../../components/SortableList';
import { SwitchRow } from '../../components/SwitchRow';
import { replaceWidgets } from '../../db/dashboard/widgetRepository';
import type { Widget } from '../../domain/dashboard/widgets';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';
import { FormScreen, type FormOutcome } from '../common/FormScreen';
import { WIDGET_DEFINITIONS } from './widgetDefinitions';

const layoutSchema = z.object({ widgets: z.custom<Widget[]>() });

export function WidgetEditorScreen({ route }: ScreenProps<'WidgetEditor'>): ReactNode {
  const { database, generateId } = useServices();
  const { showSuccess } = useFeedback();
  const isNarrow = useIsNarrowLayout();
  const form = useSchemaForm(layoutSchema, { widgets: route.params.widgets });
  const { field } = useController({ control: form.control, name: 'widgets' });

  async function submitLayout({ widgets }: { widgets: Widget[] }): Promise<FormOutcome> {
    await database.write((sql) => replaceWidgets(sql, widgets, generateId));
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
