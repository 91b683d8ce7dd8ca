import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface AccessibleGroupProps extends ViewProps {
  label: string;
}

/** A screen reader speaks `label` as one element, in place of the children. */
export function AccessibleGroup({ label, ...viewProps }: AccessibleGroupProps): ReactElement {
  return <View accessible role="group" aria-label={label} {...viewProps} />;
}
