import type { ReactElement } from 'react';
import { SessionPage } from '../../common/sessions/SessionPage';

export const SessionScreen = ({ id }: { id: string }): ReactElement => <SessionPage id={id} />;
