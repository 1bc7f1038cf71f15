interface Picked {
  file?: File;
  uri: string;
  name: string;
  type: string;
}

/** A browser hands over the file. On a phone, FormData reads it from its address. */
export function formWithFile({ file, ...onPhone }: Picked): FormData {
  const form = new FormData();
  form.append('file', file ?? (onPhone as unknown as Blob));
  return form;
}
