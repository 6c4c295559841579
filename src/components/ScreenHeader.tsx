import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_HEADER_FONT_SCALE, SPACING, type TextVariant } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';

interface TitleProps {
  title: string;
  subtitle?: string;
}

function TitleBlock({ title, subtitle, variant }: TitleProps & { variant: TextVariant }): ReactElement {
  return (
    <>
      <AppText role="heading" variant={variant} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="detail" isSecondary numberOfLines={2} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {subtitle}
        </AppText>
      )}
    </>
  );
}

export function TabHeader(props: TitleProps): ReactElement {
  return <TitleBlock {...props} variant="screenTitle" />;
}

/** For a tab that shows one launch's forecast. */
export function LaunchTabHeader(props: TitleProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <TabHeader {...props} />
      </View>
      <IconButton label="Switch launch" icon={MapPin} onPress={() => navigation.navigate('Launches')} />
    </View>
  );
}

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />;
}

/** `children` are round buttons at the right. */
export function StackHeader({
  children,
  ...titleProps
}: TitleProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={layout.row}>
      <BackButton />
      <View style={styles.title}>
        <TitleBlock {...titleProps} variant="heading" />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingLeft: SPACING.xs },
});
