let url;

export async function offerExport(records) {
  eraseExport();
  const file = new Blob([JSON.stringify(records, null, 2)], { type: 'application/json' });
  url = URL.createObjectURL(file);
  const download = 'driver-messaging-export.json';
  Object.assign(document.createElement('a'), { href: url, download }).click();
}

export const eraseExport = () => URL.revokeObjectURL(url);
