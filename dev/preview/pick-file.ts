import type { PickedFile } from '../../apps/mobile/src/lib/device/picked-file';

function toPickedFile(file: File): PickedFile {
  function toForm() {
    const form = new FormData();
    form.append('file', file);
    return form;
  }
  return { name: file.name, type: file.type, size: file.size, toForm };
}

export function pickFile(accept: string): Promise<PickedFile | 'cancelled'> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('cancel', () => resolve('cancelled'));
    input.addEventListener('change', () =>
      resolve(input.files?.[0] ? toPickedFile(input.files[0]) : 'cancelled'),
    );
    input.click();
  });
}
