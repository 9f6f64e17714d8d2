import PDFDocument from 'pdfkit';
import { TEXT_STYLES } from './styles';
import { drawLine, wrapText } from './textLines';

it.each([
  ['Thai', 'น้ำ'],
  ['Lao', 'ນ້ຳ'],
])('breaks a long %s word only between clusters', (_script, cluster) => {
  const lines = [...wrapText(new PDFDocument(), cluster.repeat(2), TEXT_STYLES.body, 1)];

  expect(lines.map(line => line.text)).toEqual([cluster, cluster]);
});

it('shapes Bengali without word-initial forms', () => {
  const pdf = new PDFDocument();
  const drawText = jest.spyOn(pdf, 'text');

  drawLine(pdf, { text: 'হোসেন', style: TEXT_STYLES.body }, { left: 0, width: 100 }, 0);

  expect(drawText.mock.lastCall[3].features).toEqual({ init: false });
});
