import type {ReactElement, ReactNode} from 'react';

import {Button, Screen, type StatusAction, TopBar} from '@ui/components';
import {getTitles, type Unit} from '@core/api';
import {useUiLanguage} from '@core/i18n';

interface UnitListFrameProps {
  unit: Unit;
  action: StatusAction;
  /** A list that scrolls by itself. */
  children: ReactNode;
}

/** The frame of a unit's word list or dialogue: the unit's title, the list and one fixed action. */
export function UnitListFrame({
  unit,
  action,
  children,
}: UnitListFrameProps): ReactElement {
  const language = useUiLanguage();
  return (
    <Screen
      isScrollable={false}
      header={<TopBar title={getTitles(unit)[language]} />}
      footer={<Button {...action} />}
    >
      {children}
    </Screen>
  );
}
