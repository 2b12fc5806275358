import { router, type Href } from 'expo-router';

/** A screen opened by a link has nothing behind it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes the screens above the tabs, so that the tabs aren't stacked a second time. */
export function openTab(href: Href) {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
