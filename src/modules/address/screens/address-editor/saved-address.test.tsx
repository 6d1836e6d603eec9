import { act, screen } from '@testing-library/react-native';
import {
  DOCK,
  LOBBY,
  openSavedAddress,
  saveAndGetAddresses,
} from '../../../../../test/address-editor';
import { fillField, pressButton } from '../../../../../test/render-app';

describe('a saved address', () => {
  it('is sent without `shared` when the toggle is unchanged', async () => {
    const phone = await openSavedAddress({ shared: true });
    await fillField('Private notes', 'Dog in the yard');

    await saveAndGetAddresses(phone);

    const { body } = phone.connection.requests.find(
      request => request.method === 'PUT',
    );
    expect(body).not.toHaveProperty('shared');
  });

  it('is not written when nothing changed', async () => {
    const phone = await openSavedAddress({ extraCodes: [LOBBY] });

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { updatedAt: phone.address.updatedAt },
    ]);
  });

  it('closes without confirmation when nothing changed', async () => {
    await openSavedAddress({ extraCodes: [LOBBY] });

    await pressButton('Close');

    expect(screen.queryByText('Edit address')).toBeNull();
  });

  it('warns that the pin has not moved when only the street text changes', async () => {
    await openSavedAddress();

    await fillField('Street', '18 birch');

    expect(await screen.findByText(/The pin hasn’t moved/)).toBeOnTheScreen();
  });

  it('keeps the edits when discarding is cancelled', async () => {
    await openSavedAddress();
    await fillField('Gate code', '9900');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('9900')).toBeOnTheScreen();
  });

  it('is unchanged after its edits are discarded', async () => {
    await openSavedAddress({ gateCode: '1100' });
    await fillField('Gate code', '9900');
    await pressButton('Close');

    await pressButton('Discard changes');

    expect(
      await screen.findByRole('button', { name: 'Copy Gate code: 1 1 0 0' }),
    ).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    await openSavedAddress();
    await pressButton('Delete address');

    await pressButton('Delete');

    expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
  });
});

describe('a change from another phone while the editor is open', () => {
  async function pullEdit({ api, userId, address, runtime }, changes) {
    api.putAddress(userId, { ...address, ...changes });
    await act(() => runtime.syncEngine.synchronize());
  }

  async function pullDeletion({ address, runtime }) {
    await runtime.apiClient.delete(`/addresses/${address.id}`, {
      params: {
        updatedAt: new Date(Date.parse(address.updatedAt) + 1).toISOString(),
      },
    });
    await act(() => runtime.syncEngine.synchronize());
  }

  it('is kept in the fields that the driver did not edit', async () => {
    const phone = await openSavedAddress();
    const changes = { gateCode: '7000', extraCodes: [DOCK], lat: 42.5 };
    await fillField('Private notes', 'Dog in the yard');

    await pullEdit(phone, changes);

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { ...changes, privateNotes: 'Dog in the yard' },
    ]);
  });

  it('is overwritten in a field that the driver edited', async () => {
    const phone = await openSavedAddress();
    await fillField('Gate code', '9900');

    await pullEdit(phone, { gateCode: '7000' });

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { gateCode: '9900' },
    ]);
  });

  it('is reported when it deletes the address', async () => {
    const phone = await openSavedAddress();

    await pullDeletion(phone);

    expect(screen.getByText(/^Deleted on another phone/)).toBeOnTheScreen();
  });

  it('is undone by saving when it deleted the address, which becomes private', async () => {
    const phone = await openSavedAddress({ shared: true });
    await fillField('Gate code', '9900');
    await pullDeletion(phone);

    await saveAndGetAddresses(phone);
    await act(() => phone.runtime.syncEngine.synchronize());

    expect(phone.api.getAddresses(phone.userId)).toMatchObject([
      { label: 'Maple Court', gateCode: '9900', shared: false },
    ]);
  });
});
