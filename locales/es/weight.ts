import type english from '../en/weight';
import type { Translation } from '../translation';

export default {
  boxes: {
    stones: '{{label}}, stones',
    pounds: '{{label}}, libras',
  },
  period: {
    range: '{{from}} – {{to}}',
    previous: 'Periodo anterior',
    next: 'Periodo siguiente',
    empty: 'No hay pesajes en este periodo.',
    count_one: '{{count}} pesaje en este periodo',
    count_other: '{{count}} pesajes en este periodo',
  },
  bmi: {
    title: 'IMC',
    addHeight: 'Añade tu estatura para verlo',
    basis: {
      kg: 'Último pesaje, con {{cm}} cm',
      lb: 'Último pesaje, con {{feet}} ft {{inches}} in',
    },
  },
  height: {
    title: 'Estatura',
    feet: 'Pies',
    inches: 'Pulgadas',
    hint: 'Solo se usa para calcular tu IMC.',
    remove: 'Quitar estatura',
    removed: 'Estatura quitada',
  },
  today: {
    title: 'Tu peso',
    trend: 'Tendencia: {{weight}}',
    loading: 'Cargando…',
    none: 'Aún no hay pesajes',
    done: 'Te pesaste hoy',
    last: 'Último pesaje: {{date}}',
    log: 'Registrar peso',
    edit: 'Editar el peso de hoy',
  },
} satisfies Translation<typeof english>;
