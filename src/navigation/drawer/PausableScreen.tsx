import {useNavigationState, useRoute} from '@react-navigation/native';
import {Activity, type PropsWithChildren, type ReactElement} from 'react';

/** Keeps a drawer screen's state but stops its queries and timers while another drawer screen is selected. */
export function PausableScreen({children}: PropsWithChildren): ReactElement {
  const route = useRoute();
  // `useIsFocused` is also false beneath a stack screen, whose back transition shows this one.
  const isSelected = useNavigationState(
    state => state.routes[state.index]?.key === route.key,
  );
  return (
    <Activity mode={isSelected ? 'visible' : 'hidden'}>{children}</Activity>
  );
}
