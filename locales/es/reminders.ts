import type english from '../en/reminders';
import type { Translation } from '../translation';

export default {
  actions: {
    eaten: 'Tomada',
    skip: 'Omitir',
    snooze: 'Posponer',
    start: 'Empezar mi día',
    drink: 'Registrar bebida',
  },
  channels: {
    meals: 'Comidas',
    water: 'Agua',
    weighIns: 'Pesajes',
  },
  answerFailed: 'Tu respuesta no se guardó. {{problem}}',
  phrases: {
    comingUp: 'Toca pronto ({{time}}).',
    dueNow: 'Es hora de comer ({{time}}).',
    wasDue: 'Ya tocaba ({{time}}). ¿Ya comiste?',
    snoozeOver: '¿Comes ya? Hora prevista: {{time}}',
    startTitle: '¿Vamos con tu primera comida?',
    startBody: 'Empieza tu día y tus comidas contarán desde ese momento.',
    startAgain: 'Tu día aún no ha empezado. Empiézalo cuando comas.',
    firstMeal: 'Tu primera comida del día: {{time}}',
    testTitle: 'Recordatorio de prueba',
    testBody: 'Los recordatorios te llegan en este dispositivo.',
    endedTitle: 'Tus recordatorios se han detenido',
    endedBody:
      'Tu sesión ha terminado. Inicia sesión de nuevo para recuperarlos.',
    refillTitle: 'Abre la app para seguir con los recordatorios',
    refillBody: 'Se programan con dos días de antelación, y ya se agotaron.',
  },
  outOfDate: 'Ese recordatorio era de un día anterior, así que no cambió nada',
  dayStarted: 'Tu día ha empezado',
  snoozed: '{{meal}}: se pospuso {{minutes}} minutos',
  name: 'Recordatorio',
  dismiss: 'Cerrar el recordatorio',
  notices: {
    failed: 'No se pudieron programar los recordatorios. {{problem}}',
    off: 'Las notificaciones están desactivadas, así que no llegará ningún recordatorio. Tus horarios siguen funcionando aquí.',
    openSettings: 'Abrir ajustes',
    allow: 'Permitir',
    allowNotifications: 'Permitir notificaciones',
    inPage:
      'En un navegador, los recordatorios solo aparecen mientras esta página está abierta.',
    blocked:
      'Las notificaciones están bloqueadas, así que solo aparecen en la página. Puedes permitirlas en los ajustes del navegador para este sitio.',
    mayBeLate:
      'Los recordatorios pueden llegar hasta una hora tarde si Android no permite que esta app programe alarmas.',
    alarms: 'Alarmas y recordatorios',
  },
  fields: {
    thisMeal: 'esta comida',
    remove: 'Quitar el recordatorio {{place}} de {{meal}}',
    other: 'Otro',
    none: 'Sin recordatorios',
    before: {
      label: 'Recordar antes',
      group: 'Recordatorios antes de {{meal}}',
      chip: '{{minutes}} min antes de {{meal}}',
      other: 'Otro recordatorio antes de {{meal}}',
      minutes: 'Minutos antes',
      summary: '{{minutes}} min antes',
      name: 'Recordatorio {{place}} de {{meal}}, minutos antes',
    },
    after: {
      label: 'Recordar después',
      group: 'Recordatorios después de {{meal}}',
      chip: '{{minutes}} min después de {{meal}}',
      other: 'Otro recordatorio después de {{meal}}',
      minutes: 'Minutos después',
      summary: '{{minutes}} min después',
      name: 'Recordatorio {{place}} de {{meal}}, minutos después',
    },
  },
} satisfies Translation<typeof english>;
