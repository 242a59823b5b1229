import { useSitemap, type SitemapType } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '@/components';
import { useProfile } from '@/features/session/profile';
import type { Schemas } from '@/lib/api/schemas';
import { getArea, homeByArea } from './areas';
import { navigateToTab } from './navigate-to-tab';

/** Returns "home" for both `salbei://home?tab=1` and `/(patient)/(tabs)/home`. */
function getFirstSegment(url: string): string | undefined {
  const segments = url.replace(/^\w+:/, '').split(/[/?#]/);
  return segments.find((segment) => segment !== '' && !segment.startsWith('('));
}

function listHrefs({ href, children }: SitemapType): string[] {
  return children.length > 0 ? children.flatMap(listHrefs) : [String(href)];
}

function isForAnotherRole(url: string, role: Schemas['Role'], sitemap: SitemapType): boolean {
  const segment = getFirstSegment(url);
  if (segment === 'referral') {
    return role !== 'midwife';
  }
  const otherGroup = role === 'patient' ? '/(partner)' : '/(patient)';
  return listHrefs(sitemap).some(
    (href) => href.startsWith(otherGroup) && getFirstSegment(href) === segment,
  );
}

/** Leads a link into another role's screen home. In a running app the guards only drop it. */
export function useRefusedLinkRedirect(): void {
  const { t } = useTranslation('navigation');
  const profile = useProfile();
  const showToast = useToast();
  const sitemap = useSitemap();

  const handleLink = useEffectEvent((url: string) => {
    if (sitemap && isForAnotherRole(url, profile.role, sitemap)) {
      showToast({ tone: 'info', message: t('otherRoleLink') });
      navigateToTab(homeByArea[getArea(profile)]);
    }
  });

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  }, []);
}
