import { ageOn } from '@sesafar/rules';
import { unpack } from './batches';
import type { Listed, RosterInput } from './roster';
import { spreadsheet, table, type Column } from './spreadsheet';

/** Nobody's marital status is kept, so NONA is for those under Indonesia's age of marriage. */
const MARRIAGE_AGE = 19;

const blank = (...headings: string[]): [string][] => headings.map((heading) => [heading]);

/** The ministry's import template: its 32 headings letter for letter, and dates as text in the form that they name. */
export function siskopatuhSheet({ people, startDate }: RosterInput): Promise<Buffer> {
  function titleOf({ gender, birthDate }: Listed): string | null {
    if (gender !== 'female') return gender && 'TUAN';
    return birthDate && ageOn(startDate, birthDate) < MARRIAGE_AGE ? 'NONA' : 'NYONYA';
  }

  const template: [heading: string, cell?: Column<Listed>['cell']][] = [
    ['Title', titleOf],
    ['Nama (Sesuai Dengan nama Pada Kartu Vaksin)', ({ name }) => name],
    ['Nama Ayah', ({ fatherName }) => fatherName],
    ['Jenis Identitas', ({ nik }) => nik && 'NIK'],
    ['No Identitas', ({ nik }) => nik],
    ['Nama Paspor', ({ name }) => name],
    ['No Paspor', ({ passportNo }) => passportNo],
    ['Tanggal Dikeluarkan Paspor(yyyy-mm-dd)', ({ passportIssuedOn }) => passportIssuedOn],
    ['Kota Paspor', ({ passportIssuePlace }) => passportIssuePlace],
    ['Tempat Lahir', ({ birthPlace }) => birthPlace],
    ['Tanggal Lahir(yyyy-mm-dd)', ({ birthDate }) => birthDate],
    ...blank('Alamat', 'Provinsi', 'Kabupaten', 'Kecamatan', 'Kelurahan', 'No. Telepon'),
    ['No Hp', ({ phone }) => phone?.slice(1) ?? null],
    ['KewargaNegaraan', ({ nationality }) => (nationality === 'ID' ? 'WNI' : 'WNA')],
    ...blank('Status Pernikahan', 'Pendidikan', 'Pekerjaan', 'Provider Visa', 'No Visa'),
    ...blank('Tanggal Berlaku Visa (yyyy-mm-dd)', 'Tanggal Akhir  Visa (yyyy-mm-dd)', 'Asuransi', 'No Polis'),
    ...blank('Tanggal Input Polis (yyyy-mm-dd)', 'Tanggal Awal Polis (yyyy-mm-dd)'),
    ...blank('Tanggal Akhir Polis (yyyy-mm-dd)', 'No BPJS'),
  ];
  const columns = template.map(([heading, cell = () => null]) => ({ heading, width: 24, cell }));
  return spreadsheet(table('Sheet1', unpack([people]), columns));
}
