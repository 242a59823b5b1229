import { router, type Href } from 'expo-router';

/** Closes the screens above the tabs, on which `navigate` would stack the tabs a second time. */
export function navigateToTab(href: Href): void {
  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}
