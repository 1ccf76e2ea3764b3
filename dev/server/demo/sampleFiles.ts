import sharp from 'sharp';

/** A one-page PDF with a line of ASCII text. */
export function samplePdf(line: string): File {
  const drawing = `BT /F 16 Tf 40 360 Td (${line}) Tj ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 300 420]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>>',
    `<</Length ${drawing.length}>>stream\n${drawing}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  let body = '%PDF-1.4\n';
  let offsets = '0000000000 65535 f \n';
  objects.forEach((object, index) => {
    offsets += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return new File(
    [
      `${body}xref\n0 6\n${offsets}trailer<</Size 6/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`,
    ],
    'demo.pdf',
  );
}

export async function samplePortrait(): Promise<File> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="250" height="300" viewBox="0 0 100 120">
    <rect width="100" height="120" fill="#CFE3F5"/><circle cx="50" cy="44" r="28" fill="#1F1E1D"/>
    <ellipse cx="50" cy="122" rx="42" ry="38" fill="#F6B432"/><rect x="42" y="68" width="16" height="24" rx="8" fill="#6B4226"/>
    <ellipse cx="50" cy="53" rx="20" ry="24" fill="#7A4B2B"/></svg>`;
  return new File([await sharp(Buffer.from(drawing)).jpeg().toBuffer()], 'demo.jpg');
}
