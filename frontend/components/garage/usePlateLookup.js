import { newVehicle } from '@driver-messaging/common/schemas/vehicles';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { lookUpPlate } from '../../services/registry';
import { detailsAsTyped } from '../../utils/garageForms';

const plateAndCountry = newVehicle.pick({ plate: true, country: true });

export const recordAsTyped = (record) => ({
  ...detailsAsTyped(record),
  testDue: record?.testDue ?? '',
});

/**
 * Takes Add vehicle's form through its stages: `plate`, `looking`, then `found`, `missed` or
 * `skipped`. An answer that comes after the plate was changed, or the wait skipped, is dropped.
 */
export function usePlateLookup(form) {
  const [stage, setStage] = useState('plate');
  const latest = useRef(0);

  function moveTo(next) {
    setStage(next);
    return ++latest.current;
  }

  function fill(values) {
    for (const [name, value] of Object.entries(values)) form.setValue(name, value);
  }

  async function lookUp() {
    if (!(await form.trigger('plate'))) return;
    const wanted = plateAndCountry.parse(form.getValues());
    Keyboard.dismiss();
    fill({ plate: wanted.plate, clientId: randomUUID() });
    const turn = moveTo('looking');
    const record = await lookUpPlate(wanted);
    if (turn !== latest.current) return;
    if (record) fill(recordAsTyped(record));
    moveTo(record ? 'found' : 'missed');
  }

  function restart() {
    // Another car's record is of no use, but what was typed by hand is kept.
    if (stage === 'found') fill(recordAsTyped());
    moveTo('plate');
  }

  return { stage, lookUp, restart, skip: () => moveTo('skipped') };
}
