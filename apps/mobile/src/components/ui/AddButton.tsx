import { router, type Href } from 'expo-router';
import { Button } from './Button';

/** The footer of a list. Leave it out while the list's empty state offers the first item. */
export function AddButton({ href, label }: { href: Href; label: string }) {
  return <Button icon="add" label={label} onPress={() => router.push(href)} />;
}
