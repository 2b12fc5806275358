export function download(name: string, href: string) {
  Object.assign(document.createElement('a'), { download: name, href }).click();
}
