import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {useRequiredContext} from './useRequiredContext';

/** In insertion order, which is also the stacking order. */
type OverlaysById = ReadonlyMap<string, ReactNode>;

const OverlaysContext = createContext<OverlaysById>(new Map());
const SetOverlaysContext = createContext<Dispatch<
  SetStateAction<OverlaysById>
> | null>(null);

export function OverlayProvider({children}: PropsWithChildren): ReactElement {
  const [overlays, setOverlays] = useState<OverlaysById>(new Map());
  return (
    <SetOverlaysContext value={setOverlays}>
      <OverlaysContext value={overlays}>{children}</OverlaysContext>
    </SetOverlaysContext>
  );
}

export function useHasOverlay(): boolean {
  return useContext(OverlaysContext).size > 0;
}

/** Draws the overlays above `children`. Only the top layer is exposed to screen readers. */
export function OverlayHost({children}: PropsWithChildren): ReactElement {
  const overlays = useContext(OverlaysContext);
  return (
    <View style={styles.fill}>
      <View
        style={styles.fill}
        collapsable={false}
        aria-hidden={overlays.size > 0}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}>
          {content}
        </View>
      ))}
    </View>
  );
}

/**
 * Renders `children` in the `OverlayHost`, where they see the app's contexts and
 * this screen's navigation, but no context that the screen provides. It replaces
 * `Modal`, because iOS cannot present two sibling modals and a modal covers toasts.
 */
export function Overlay({children}: PropsWithChildren): null {
  const id = useId();
  const setOverlays = useRequiredContext(SetOverlaysContext, 'OverlayContext');
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {children}
        </NavigationRouteContext>
      </NavigationContext>
    );
    setOverlays(overlays => new Map(overlays).set(id, content));
  }, [children, id, navigation, route, setOverlays]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () =>
      setOverlays(
        overlays =>
          new Map([...overlays].filter(([overlayId]) => overlayId !== id)),
      );
  }, [id, setOverlays]);

  return null;
}

const styles = StyleSheet.create({fill: {flex: 1}});
