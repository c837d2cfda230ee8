import { colors, radii, sizes, space } from '@sesafar/design-tokens';
import { router, usePathname } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable, useWide } from '@/components/ui';

const tabs = [
  { name: 'prayer', href: '/umrah', icon: 'time' },
  { name: 'qibla', href: '/umrah/qibla', icon: 'compass' },
  { name: 'quran', href: '/umrah/quran', icon: 'book-quran' },
  { name: 'iqra', href: '/umrah/iqra', icon: 'school' },
  { name: 'manasik', href: '/umrah/manasik', icon: 'footsteps' },
  { name: 'health', href: '/umrah/health', icon: 'medkit' },
  { name: 'tools', href: '/umrah/tools', icon: 'apps' },
  { name: 'videos', href: '/umrah/videos', icon: 'play-circle' },
] as const;

/** "Kesehatan" still fits a quarter of the narrowest phone. */
const LARGEST_SCALE = 1.1;

/** All eight at once: two rows on a phone, and one on a desk. */
export function HubTabs(): ReactElement {
  const { t } = useTranslation('umrah');
  const wide = useWide();
  const pathname = usePathname();
  // The path is that of whichever screen is on top, and the hub stays mounted under others.
  const [open, setOpen] = useState(pathname);
  if (pathname !== open && tabs.some(({ href }) => href === pathname)) setOpen(pathname);

  return (
    <Row wrap={!wide} gap={wide ? 'sm' : 'xs'} align="stretch" role="tablist" aria-label={t('title')}>
      {tabs.map(({ name, href, icon }) => {
        const tone = href === open ? 'plain' : 'inverse';
        const shortened = !wide && (name === 'prayer' || name === 'tools');
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={href === open}
            onPress={() => router.replace(href)}
            style={[styles.tab, wide && styles.inOneRow, href === open && styles.open]}
          >
            <Icon inline name={icon} size="sm" tone={tone} />
            <Text strong variant={wide ? 'small' : 'caption'} tone={tone} align="center" maxScale={LARGEST_SCALE}>
              {shortened ? t(`shortTabs.${name}`) : t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    // Over a fifth, so that a row holds four.
    flexBasis: '22%',
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.oliveLight,
  },
  inOneRow: { flexBasis: 0 },
  open: { backgroundColor: colors.white },
});
