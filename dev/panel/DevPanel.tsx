import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import type { PanelAction, PanelSection } from './panelSections';

interface DevPanelProps {
  sections: PanelSection[];
  onRestartApp: () => void;
  /** Called after an action that has no output to show. */
  onActionDone: () => void;
}

export function DevPanel({ sections, onRestartApp, onActionDone }: DevPanelProps): ReactNode {
  const [output, setOutput] = useState('');

  async function runPanelAction({ label, runAction, restartsApp }: PanelAction): Promise<void> {
    try {
      const result = await runAction?.();
      setOutput(result ?? `Done: ${label}`);
      if (restartsApp) onRestartApp();
      if (result === undefined) onActionDone();
    } catch (error) {
      setOutput(String(error));
    }
  }

  return (
    <View role="region" aria-label="Dev tools" style={styles.panel}>
      <ScrollView contentContainerStyle={styles.sections}>
        {sections.map(({ title, actions }) => (
          <View key={title}>
            <Text style={styles.title}>{title}</Text>
            <View style={styles.actions}>
              {actions.map((action) => (
                <Pressable
                  key={action.label}
                  role="button"
                  onPress={() => runPanelAction(action)}
                  style={styles.button}
                >
                  <Text style={styles.text}>{action.label}</Text>
                </Pressable>
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
      <ScrollView style={styles.output}>
        <Text role="log" selectable style={styles.text}>
          {output}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: 12 },
  sections: { gap: 14 },
  title: { marginBottom: 6, color: '#B6BDC9', fontSize: 12, fontWeight: '700', textTransform: 'uppercase' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { paddingHorizontal: 10, paddingVertical: 8, borderRadius: 8, backgroundColor: '#434B5A' },
  text: { color: '#FFFFFF', fontSize: 13 },
  output: { flexGrow: 0, flexShrink: 0, maxHeight: 180 },
});
