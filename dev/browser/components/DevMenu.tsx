import { findKey, isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { ServerInfo } from '../../server/protocol';
import { createBrowserServices } from '../browserServices';
import { devSettings, updateDevSettings } from '../devSettings';
import { eraseAppData, loadSampleProject } from '../menuActions';
import { useStoredValue } from '../useStoredValue';
import { ActivityList } from './ActivityList';
import { SETTING_CHOICES } from './settingChoices';

interface DevMenuProps {
  serverInfo: ServerInfo;
  isDisabled: boolean;
  /** Closes the app, runs `task`, and launches the app again. */
  onRelaunch: (task?: () => Promise<void>) => void;
}

export function DevMenu({ serverInfo, isDisabled, onRelaunch }: DevMenuProps): ReactElement {
  const settings = useStoredValue(devSettings);

  function setIsPro(isPro: boolean): void {
    updateDevSettings({ isPro });
    onRelaunch();
  }

  return (
    <fieldset className="dev-menu" aria-label="Dev menu" disabled={isDisabled}>
      <h2>Dev menu</h2>
      <button
        className="dev-primary"
        onClick={() => onRelaunch(() => loadSampleProject(createBrowserServices(serverInfo)))}
      >
        Load sample project
      </button>
      <div className="dev-menu-actions">
        <button onClick={() => onRelaunch()}>Relaunch</button>
        <button onClick={() => onRelaunch(() => eraseAppData(createBrowserServices(serverInfo)))}>
          Erase app data
        </button>
      </div>
      <label>
        Pro subscription
        <input
          type="checkbox"
          checked={settings.isPro}
          onChange={(event) => setIsPro(event.target.checked)}
        />
      </label>
      {Object.entries(SETTING_CHOICES).map(([label, choices]) => (
        <label key={label}>
          {label}
          <select
            value={findKey(choices, (changes) => isEqual({ ...settings, ...changes }, settings))}
            onChange={(event) => updateDevSettings(choices[event.target.value] ?? {})}
          >
            {Object.keys(choices).map((choice) => (
              <option key={choice}>{choice}</option>
            ))}
          </select>
        </label>
      ))}
      <h2>Outside the app</h2>
      <p>Photo library: {serverInfo.photoLibraryDirectory}</p>
      <ActivityList />
    </fieldset>
  );
}
