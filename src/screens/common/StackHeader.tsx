import type { ReactNode } from 'react';
import { TitleBar, type TitleBarProps } from '../../components/TitleBar';
import { useAppNavigation } from '../../navigation/routes';

/** The title bar of a route. An overlay is rendered outside the navigator, so it uses `TitleBar` directly. */
export function StackHeader(props: Omit<TitleBarProps, 'onBack'>): ReactNode {
  const navigation = useAppNavigation();
  return <TitleBar {...props} onBack={() => navigation.goBack()} />;
}
