import type { ReactNode } from 'react';
import { AppText } from './AppText';

export function Wordmark(): ReactNode {
  return (
    <AppText variant="title">
      Dash
      <AppText variant="title" color="accentText">
        keep
      </AppText>
    </AppText>
  );
}
