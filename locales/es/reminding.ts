import type english from '../en/reminding';
import type { Translation } from '../translation';

export default {
  style: 'Recordatorios',
  styleOfAll: 'Recordatorios de todas las comidas',
  styleGroup: 'Tipo de recordatorio para {{meal}}',
  allMeals: 'todas las comidas',
  styles: {
    once: {
      label: 'Una vez',
      name: 'Una vez para {{meal}}',
    },
    standard: {
      label: 'Normal',
      name: 'Normal para {{meal}}',
    },
    persistent: {
      label: 'Insistente',
      name: 'Insistente para {{meal}}',
    },
  },
  atTime: {
    label: 'A la hora de la comida',
    name: 'A la hora de la comida para {{meal}}',
    summary: 'A su hora',
  },
  snooze: 'Tiempo al posponer',
  open: '¿Me llegará el aviso?',
  hideCaveat: 'No mostrar más',
  device: {
    title: 'En este dispositivo',
    notifications: 'Notificaciones',
    permission: {
      granted: 'Permitidas',
      denied: 'No permitidas',
      undetermined: 'Aún no permitidas',
    },
    blocked: {
      meals:
        'Los recordatorios de comidas están desactivados en los ajustes del sistema.',
      water:
        'Los recordatorios de agua están desactivados en los ajustes del sistema.',
      weighIns:
        'Los recordatorios de pesaje están desactivados en los ajustes del sistema.',
    },
  },
  test: {
    send: 'Enviar una prueba',
    sent: 'La prueba llega en unos segundos',
  },
  next: {
    title: 'Próximos',
    loading: 'Leyendo los recordatorios',
    none: 'No hay nada en los próximos dos días. Los recordatorios de comidas se eligen en Horarios.',
    nonePaused:
      'No hay nada en los próximos dos días, aparte de lo que está en pausa.',
    runsOut:
      'Hay recordatorios hasta el {{day}}, {{time}}. Al abrir la app se programan los siguientes.',
  },
  pause: {
    title: 'Pausar todo',
    hint: 'En todos tus dispositivos. Las comidas siguen en Hoy.',
    spans: {
      hour: '1 hora',
      today: 'Resto del día',
      week: '1 semana',
    },
    date: 'Hasta',
    time: 'Hora',
    save: 'Pausar',
    until: 'Recordatorios en pausa hasta el {{day}}, {{time}}.',
    resume: 'Reanudar',
  },
} satisfies Translation<typeof english>;
