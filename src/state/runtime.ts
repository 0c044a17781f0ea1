import { createStore, type StoreApi } from 'zustand';

import { createHealthReader, type HealthReader } from '@src/core/health/healthReader';
import type { Settings } from '@src/core/settings/settings';
import type { Database } from '@src/db/database.types';
import { openDatabase } from '@src/db/openDatabase';

import { createOutcomes, type Outcomes } from './outcomes';
import type { Services, WatchServices } from './services';
import { createSessionRunner, type SessionRunner } from './sessionRunner';

/** All that lives as long as the process does, with or without a screen. */
export interface Runtime {
  services: Services;
  db: Database;
  health: HealthReader;
  settings: StoreApi<Settings>;
  runner: SessionRunner;
  outcomes: Outcomes;
}

export const startRuntime = async (services: Services, db: Database): Promise<Runtime> => {
  const health = createHealthReader(services.health, services.clock);
  const outcomes = createOutcomes(db, health, services.player);
  const runner = createSessionRunner({ services, db, health, outcomes });
  const settings = createStore<Settings>(db.settings.current);
  db.subscribe(() => settings.setState(db.settings.current(), true));

  await runner.recover();
  db.sync.start();
  services.lifecycle.subscribe((presence) => {
    if (presence === 'active') void db.sync.syncNow();
  });
  return { services, db, health, settings, runner, outcomes };
};

/** A screen and a headless task share one runtime. One that failed to open is tried afresh. */
export const oncePerServices = <S extends Services, R>(
  open: (services: S) => Promise<R>,
): ((services: S) => Promise<R>) => {
  const opened = new WeakMap<S, Promise<R>>();
  return (services) => {
    const runtime = opened.get(services) ?? open(services);
    opened.set(services, runtime);
    runtime.catch(() => opened.delete(services));
    return runtime;
  };
};

export const openRuntime = oncePerServices(async (services: WatchServices) =>
  startRuntime(services, await openDatabase(services)),
);
