export async function appendFile(form, field, { bytes, name, type }) {
  form.append(field, new Blob([bytes], { type }), name);
  return () => {};
}
