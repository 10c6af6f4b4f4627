import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BottomClearanceContext,
  StatusBannerContext,
  TabBarHeightContext,
  useIsNarrow,
} from '@/hooks/useLayout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToastStore } from '@/stores/toastStore';
import { IconButton } from './IconButton';
import { Scroller } from './Scroller';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** A tab's header: a large green title, with room for a logo before it. */
function LargeHeader({ title, subtitle, leading, actions }: HeaderProps & { leading?: ReactNode }) {
  return (
    <View className="min-h-[64px] flex-row items-center gap-2.5 py-2 pl-5 pr-3">
      {leading}
      <View className="flex-1">
        <Text
          variant={leading ? 'heading' : 'title'}
          tone="brand"
          level={1}
          numberOfLines={leading ? 2 : 1}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="flex-row items-center">{actions}</View>
    </View>
  );
}

/** A back arrow and a centred title. */
function StackHeader({ title, subtitle, actions, onBack }: HeaderProps & { onBack?: () => void }) {
  // Sides of equal weight centre the title, until wide actions need the room.
  const [actionsWidth, setActionsWidth] = useState(0);
  const side = 'grow basis-0 flex-row items-center';
  return (
    <View className="min-h-[56px] flex-row items-center gap-1 border-b border-line px-2">
      <View className={`${side} min-w-11`}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      </View>
      <View className="shrink py-1">
        <Text variant="heading" level={1} center numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" center numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className={`${side} justify-end`} style={{ minWidth: Math.max(44, actionsWidth) }}>
        <View
          className="flex-row items-center"
          onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        >
          {actions}
        </View>
      </View>
    </View>
  );
}

const FAB_ROOM = 74;

interface ScreenProps {
  /** Without a title there is no header. */
  title?: string;
  subtitle?: string;
  /** Before a tab's title, such as the Logo. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Replaces going back. Null hides the arrow. */
  onBack?: (() => void) | null;
  /** Pinned under the header, such as a child switcher. */
  top?: ReactNode;
  /** False gives the children the bare remaining space, for a PagedList or a map. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  /** Pinned at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Floats over the body or, where it would hide too much of a row, joins the header. */
  fab?: ReactNode;
  hideStatus?: boolean;
  children?: ReactNode;
}

/** Keeps toasts above this many pixels whenever the screen has the focus. */
function useToastClearance(clearance: number) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const claim = () => useToastStore.setState({ clearance });
    if (navigation?.isFocused() ?? true) claim();
    return navigation?.addListener('focus', claim);
  }, [navigation, clearance]);
}

/** The frame of every screen: safe areas, header, body, and what is pinned around the body. */
export function Screen({
  title,
  leading,
  onBack,
  scroll = true,
  footer,
  fab,
  ...props
}: ScreenProps) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const statusBanner = useContext(StatusBannerContext);
  const tabBarHeight = useContext(TabBarHeightContext);
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(props.onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const edge = tabBarHeight || insets.bottom;
  const floor = footer ? 0 : edge;
  const narrow = useIsNarrow();
  const floats = Boolean(fab) && !narrow;
  const fabRoom = floats ? FAB_ROOM : 0;
  const clearance = floor + fabRoom + 24;
  useToastClearance((footer ? footerHeight : edge) + fabRoom);

  const actions = (
    <>
      {props.actions}
      {narrow && fab}
    </>
  );
  const header = { subtitle: props.subtitle, actions };
  const isFirst = navigation?.getState().routes[0]?.key === route?.key;
  const goBack = navigation && !isFirst ? () => navigation.goBack() : undefined;
  const back = onBack === null ? undefined : (onBack ?? goBack);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View role="main" className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
        {title !== undefined &&
          (tabBarHeight ? (
            <LargeHeader title={title} leading={leading} {...header} />
          ) : (
            <StackHeader title={title} onBack={back} {...header} />
          ))}
        {!props.hideStatus && <View className="px-5">{statusBanner}</View>}
        {props.top ? <View className="gap-3 px-5 py-2">{props.top}</View> : null}
        <View className="flex-1">
          <BottomClearanceContext value={clearance}>
            {scroll ? (
              <Scroller refreshControl={refreshControl} contentContainerStyle={{ flexGrow: 1 }}>
                <View
                  className={`grow gap-4 px-5 ${tabBarHeight ? 'pt-2' : 'pt-4'}`}
                  style={{ paddingBottom: clearance }}
                >
                  {props.children}
                </View>
              </Scroller>
            ) : (
              props.children
            )}
          </BottomClearanceContext>
          {floats ? (
            <View className="absolute right-5" style={{ bottom: floor + 16 }}>
              {fab}
            </View>
          ) : null}
        </View>
        {footer ? (
          <View
            className="gap-2 border-t border-line bg-card px-5 pt-3"
            style={{ paddingBottom: tabBarHeight ? tabBarHeight + 12 : Math.max(edge, 12) }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
