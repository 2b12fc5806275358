declare global {
  interface FormData {
    /** React Native streams the file at `uri` into the request. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export interface PickedFile {
  name: string;
  type: string;
  size: number;
  /** A new multipart body that holds the file as `file`. */
  toForm(): FormData;
}

export function pickedFileAt(uri: string, { name, type, size }: Omit<PickedFile, 'toForm'>): PickedFile {
  function toForm() {
    const form = new FormData();
    form.append('file', { uri, name, type });
    return form;
  }
  return { name, type, size, toForm };
}
