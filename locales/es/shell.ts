import type english from '../en/shell';
import type { Translation } from '../translation';

export default {
  back: 'Atrás',
  opening: 'Abriendo',
  storageProblem: 'No se pueden abrir tus registros',
  crash: {
    title: 'No se pudo mostrar esta pantalla',
    message: 'Lo que guardaste está a salvo. {{reason}}',
  },
  notLoaded: {
    title: 'Esta pantalla aún no se ha descargado',
    message:
      'Revisa tu conexión e inténtalo de nuevo. Si tienes conexión, vuelve a cargar la página.',
  },
  discard: {
    title: '¿Descartar los cambios?',
    yes: 'Descartar',
    no: 'Seguir editando',
  },
  pageTitle: '{{title}} · Meal Reminder',
  tabs: {
    Today: 'Hoy',
    Schedules: 'Horarios',
    WeighIns: 'Peso',
    Water: 'Agua',
    Settings: 'Ajustes',
  },
  screens: {
    ScheduleEditor: 'Horario',
    newSchedule: 'Horario',
    Progress: 'Progreso',
    CloudSync: 'Nube',
    DrinkSizes: 'Tamaños',
    WaterHistory: 'Historial',
    Account: 'Cuenta',
    DeleteAccount: 'Eliminar',
    ReminderCheck: 'Avisos',
    Feedback: 'Comentarios',
    Paywall: 'Premium',
    Import: 'Importar',
  },
} satisfies Translation<typeof english>;
