import { useEffect, useState } from 'react';
import { fileUrl } from '../fileUrl';

const STYLE = { flex: 1, border: 0 };

export default function Pdf({ source: { uri } }) {
  const [url, setUrl] = useState();
  useEffect(() => {
    fileUrl(uri, 'application/pdf').then(setUrl);
  }, [uri]);
  return url ? <iframe title="PDF" src={`${url}#toolbar=0&view=FitH`} style={STYLE} /> : null;
}
