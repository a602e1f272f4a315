import { fireEvent, screen } from 'expo-router/testing-library';
import { fillFields, pressControl, renderDemo, renderRoute } from '@/__tests__/support/screens';
import { createTestApp, getLastMessageText } from '@/__tests__/support/testApp';
import { findAppointment } from '@/database/appointments';
import { replaceMessageBody } from '@/database/messageTemplates';
import { messageTemplates } from '@/database/schema';

it('copies the text, says so and leaves confirmedAt unset when WhatsApp is missing', async () => {
  const app = await renderDemo('/appointments/mia_0', { whatsapp: 'missing' });

  await pressControl('Confirmar por WhatsApp');

  expect(app.device.getState().clipboardText).toContain('Mía');
  expect(screen.getByText(/Copiamos el mensaje/)).toBeOnTheScreen();
  expect(await app.runQuery(findAppointment, 'mia_0')).toMatchObject({ confirmedAt: null });
});

it.each([
  ['/appointments/canela_0', ['Listo para recoger'], '¡Ya terminamos con Canela!'],
  ['/reminders', ['WhatsApp a Pablo Vega'], 'la vacuna de Rocky (Antirrábica)'],
  [
    '/pets/toby',
    ['WhatsApp a Lucía Herrera', 'Confirmación de cita'],
    'martes 12 de enero a las 10:30',
  ],
  [
    '/owners/nala-owner',
    ['WhatsApp a Diego Paz', 'Invitación a volver'],
    'ver pronto a Nala y Tom',
  ],
  [
    '/agenda',
    [/^Confirmar las citas/, 'Enviar al siguiente'],
    'con Mía el martes 12 de enero a las 12:00',
  ],
  [
    '/reminders',
    ['Avisar a todos', 'Enviar al siguiente', 'Enviar al siguiente'],
    'Simba tiene pendiente: Desparasitación',
  ],
  ['/more', [/^Clientes inactivos/, 'Enviar a Sofía León'], 'ver pronto a Kira'],
])('from %s, %j sends its message', async (url, buttonNames, expectedText) => {
  const app = await renderDemo(url);

  for (const name of buttonNames) await pressControl(name);

  expect(getLastMessageText(app)).toContain(expectedText);
});

describe('campaign', () => {
  it('keeps its progress across a restart', async () => {
    const app = await renderDemo('/campaign');
    await pressControl('Enviar al siguiente');

    screen.unmount();
    await renderRoute('/campaign', app);

    expect(screen.getByText('1 de 6 avisados')).toBeOnTheScreen();
  });

  it('lists fewer owners for a longer period', async () => {
    await renderDemo('/campaign');

    await pressControl('Otro', 'radio');
    await fillFields({ 'Sin venir desde hace': '200' });
    await pressControl('Guardar cambios');

    expect(screen.getByText('0 de 3 avisados')).toBeOnTheScreen();
  });
});

describe('template editor', () => {
  it('inserts a placeholder at the cursor, and previews it', async () => {
    await renderDemo('/message-templates/pickup');
    await fillFields({ 'Texto del mensaje': 'Ven por  ya' });

    fireEvent(screen.getByLabelText('Texto del mensaje'), 'selectionChange', {
      nativeEvent: { selection: { start: 8, end: 8 } },
    });
    await pressControl('{mascota}');

    expect(screen.getByTestId('messages.preview')).toHaveTextContent('Ven por Toby ya');
  });

  it('warns about an unknown placeholder', async () => {
    await renderDemo('/message-templates/pickup');

    await fillFields({ 'Texto del mensaje': 'Son {precio}' });

    expect(screen.getByText(/Trufa no conoce \{precio\}/)).toBeOnTheScreen();
  });

  it('stores nothing once a text is reset to its default', async () => {
    const app = await createTestApp();
    await app.runQuery(replaceMessageBody, 'pickup', 'Ven ya');
    await renderRoute('/message-templates', app);

    await pressControl('Listo para recoger, Ven ya');
    await pressControl('Restablecer');
    await pressControl('Guardar mensaje');

    expect(await app.listRows(messageTemplates)).toEqual([]);
  });
});
