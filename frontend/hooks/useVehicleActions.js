import { useWorkspace } from '../context/WorkspaceContext';
import { refresh } from '../services/cache';
import { changeList } from '../services/garage/changeList';
import { isGarageWrite } from '../services/garage/waiting';
import {
  claimVehicle,
  createVehicle,
  deleteVehicle,
  updateVehicle,
  VEHICLES,
} from '../services/vehicles';

/** These need the server, because a claim is decided there. */
export function useVehicleActions() {
  const { queryClient, outbox } = useWorkspace();

  async function show(id, vehicle) {
    await changeList(queryClient, VEHICLES, id, vehicle);
    // A claim that starts or ends changes the inbox too.
    refresh(queryClient);
    return vehicle;
  }

  return {
    add: (values) => createVehicle(values).then((saved) => show(saved.id, saved)),
    edit: (id, details) => updateVehicle(id, details).then((saved) => show(id, saved)),
    claim: (vehicle) =>
      claimVehicle(vehicle.id).then(() => show(vehicle.id, { ...vehicle, claimed: true })),
    async remove(id) {
      await deleteVehicle(id);
      for (const entry of outbox.list().filter(isGarageWrite)) {
        if (entry.payload.vehicleId === id) await outbox.withdraw(entry.id);
      }
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.join().includes(id) });
      await show(id);
    },
  };
}
