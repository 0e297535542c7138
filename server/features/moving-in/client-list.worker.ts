import { MOST_LISTED_CLIENTS } from '@shared/contracts/moving-in';
import { isBlank, type Layout, readTable, UnreadableFile } from '../../platform/tabular';

const CLIENT_LIST: Layout<'name' | 'email' | 'phone' | 'advisor'> = {
  titles: {
    name: ['Name', 'Client Name', 'Investor Name', 'Full Name', 'Client', 'Investor'],
    email: ['Email', 'Email ID', 'Email Address'],
    phone: ['Phone', 'Mobile', 'Mobile No', 'Mobile Number', 'Phone No', 'Phone Number'],
    advisor: ['Advisor', 'Advisor Email', 'Advisor Name', 'Adviser'],
  },
  needs: [['name'], ['email']],
  maxRows: MOST_LISTED_CLIENTS,
  expected: 'a CSV or Excel list with the columns Name and Email, and Phone and Advisor if you have them',
};

/** A blank cell is empty. */
export interface ListedClient {
  line: number;
  isShifted: boolean;
  name: string;
  email: string;
  phone: string;
  advisor: string;
}

export async function readClientList(file: Uint8Array): Promise<ListedClient[]> {
  const listed: ListedClient[] = [];
  await readTable(file, CLIENT_LIST, ({ line, cells, isShifted }) => {
    const [name = '', email = '', phone = '', advisor = ''] = [cells.name, cells.email, cells.phone, cells.advisor].map(
      (cell) => (isBlank(cell) ? '' : cell?.slice(0, 300)),
    );
    if (name || email) listed.push({ line, isShifted, name, email, phone: phone.replace(/\.0+$/, ''), advisor });
  });
  if (listed.length === 0) throw new UnreadableFile('This file has a header and no clients.');
  return listed;
}
