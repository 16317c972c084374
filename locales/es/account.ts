import type english from '../en/account';
import type { Translation } from '../translation';
import accountImport from './accountImport';

export default {
  since: 'Desde el {{date}}',
  onServer: 'En {{server}}',
  signingIn: 'Inicio de sesión',
  signOut: 'Cerrar sesión',
  backToSignIn: 'Volver al inicio de sesión',
  signsOutOthers: 'Se cerrará la sesión en tus otros dispositivos.',
  fields: {
    email: 'Correo',
    newEmail: 'Correo nuevo',
    code: 'Código',
    passwordHint:
      'Al menos {{min}} caracteres. Unas cuantas palabras funcionan bien.',
  },
  passwords: {
    plain: {
      label: 'Contraseña',
      show: 'Mostrar contraseña',
      hide: 'Ocultar contraseña',
    },
    current: {
      label: 'Contraseña actual',
      show: 'Mostrar contraseña actual',
      hide: 'Ocultar contraseña actual',
    },
    new: {
      label: 'Contraseña nueva',
      show: 'Mostrar contraseña nueva',
      hide: 'Ocultar contraseña nueva',
    },
  },
  welcome: {
    appName: 'Meal Reminder',
    motto: 'Come a tu hora.\nLleva tu peso y tu agua al día.',
    forgot: '¿Olvidaste tu contraseña?',
    ended: {
      expired:
        'Se cerró tu sesión. Vuelve a iniciarla y se enviarán los cambios pendientes.',
      deleted:
        'La cuenta se eliminó y sus registros ya no están en este dispositivo.',
    },
    signUps: {
      listed:
        'Solo se crean cuentas por invitación. Usa el correo que diste a quien administra este servidor.',
      closed:
        'Este servidor no admite cuentas nuevas. Pide una a quien lo administra.',
    },
  },
  ways: {
    SignIn: {
      title: 'Te damos la bienvenida',
      action: 'Iniciar sesión',
      otherQuestion: '¿Primera vez?',
      otherAction: 'Crear una cuenta',
    },
    SignUp: {
      title: 'Crea tu cuenta',
      action: 'Crear cuenta',
      otherQuestion: '¿Ya tienes cuenta?',
      otherAction: 'Iniciar sesión',
    },
  },
  server: {
    link: 'Servidor: {{server}}',
    title: 'Tu servidor',
    intro:
      'Tu cuenta y sus registros se guardan en un servidor de Meal Reminder. Quien lo administra puede darte la dirección.',
    address: 'Dirección del servidor',
    connect: 'Conectar',
    useStandard: 'Usar el servidor estándar',
    noAnswer:
      'Ahí no responde ningún servidor de Meal Reminder. Revisa la dirección y tu conexión.',
    malformed: 'Escribe una dirección, como {{example}}.',
    needsHttps:
      'Usa una dirección https://. Con http tu contraseña quedaría expuesta.',
  },
  changeEmail: {
    title: 'Cambiar correo',
    intro: 'Inicias sesión como {{email}}.',
    introWithMail:
      'Inicias sesión como {{email}}. Esa dirección recibirá un aviso del cambio.',
    same: 'Ese ya es tu correo.',
    done: 'Se cambió tu correo.',
  },
  changePassword: {
    title: 'Cambiar contraseña',
    done: 'Se cambió tu contraseña.',
  },
  confirm: {
    title: 'Confirma tu correo',
    why: 'Comprueba que te llegaría un código de recuperación',
    intro: 'Escribe el código para {{email}}. Si no lo tienes, pide uno nuevo.',
    codeHint: '{{digits}} dígitos',
    action: 'Confirmar',
    newCode: 'Enviar un código nuevo',
    newCodeSent:
      'Va en camino un código nuevo. Si no llega, mira en el correo no deseado y revisa la dirección.',
    done: 'Tu correo está confirmado.',
  },
  reset: {
    title: 'Restablece tu contraseña',
    intro: 'Escribe el correo de tu cuenta para recibir un código.',
    sendCode: 'Enviar un código',
    haveCode: 'Ya tengo un código',
    choose: 'Elige una contraseña nueva',
    from: {
      mail: 'Si {{email}} tiene una cuenta, va en camino un código.',
      operator:
        'Este servidor no envía correos. Pide a quien lo administra un código de recuperación para {{email}}.',
      earlier: 'Escribe el código que recibiste para {{email}}.',
    },
    codeHint: '{{short}} o {{long}} dígitos',
    action: 'Guardar e iniciar sesión',
    ifNoneComes:
      'Si no llega en unos minutos, mira en el correo no deseado y revisa la dirección de arriba. Quien administra tu servidor también puede darte un código.',
    newCode: 'Pedir un código nuevo',
    newCodeSent:
      'Si {{email}} tiene una cuenta, va en camino un código nuevo. Usa el más reciente.',
    newCodeFromOperator:
      'Este servidor no envía correos. Pide un código nuevo a quien lo administra.',
    otherEmail: 'Usar otro correo',
  },
  unconfirmed: {
    title: '¿Es tuya esta cuenta?',
    intro:
      'Nadie ha confirmado {{email}} y este dispositivo es nuevo para la cuenta. Si no la creaste tú, otra persona escribió tu dirección y los registros son suyos.',
    back: 'Volver al código',
    keep: 'Es mía, conservar mis registros',
    startEmpty: 'No es mía, empezar de cero',
    question: '¿Eliminar esta cuenta y empezar de cero?',
    warning:
      'Todos sus registros se eliminan del servidor y de sus dispositivos. No se puede deshacer.',
    yes: 'Eliminar y empezar de cero',
  },
  devices: {
    title: 'Dispositivos con sesión',
    loading: 'Cargando dispositivos',
    current: 'Este dispositivo',
    unnamed: 'Dispositivo sin nombre',
    phone: 'Teléfono',
    browser: 'Navegador en un equipo',
    browserOn: 'Navegador en {{system}}',
    signedIn: 'Sesión iniciada el {{date}}, {{time}}',
    lastUsed: 'Último uso el {{date}}',
    signOut: 'Cerrar sesión en {{device}}',
    question: '¿Cerrar sesión en {{device}}?',
    warning:
      'Inició sesión el {{date}}. Necesitará tu contraseña para volver a abrir la cuenta.',
    done: 'Se cerró la sesión en {{device}}.',
  },
  import: accountImport,
  export: {
    title: 'Tus datos',
    intro:
      'Un archivo JSON con tus pesajes, bebidas, horarios, comidas, ajustes y comentarios.',
    action: 'Exportar todo',
    meanwhile: 'Si exportas ahora, faltarán algunos.',
    partial:
      'La exportación incluye todo lo que hay en este dispositivo. No se pudo sincronizar todo, así que faltan los comentarios que enviaste y lo último de tus otros dispositivos.',
  },
  kept: {
    link: 'Quitar los registros de este dispositivo',
    title: 'Registros en este dispositivo',
    intro: 'Quedan ocultos hasta que su titular vuelva a iniciar sesión aquí.',
    none: 'Aquí ya no quedan registros.',
    loading: 'Cargando',
    allSent: 'No hay nada pendiente de enviar.',
    remove: 'Quitar',
    removeOf: 'Quitar los registros de {{email}}',
    question: '¿Quitar los registros de {{email}}?',
    noLoss:
      'No hay nada pendiente de enviar. Lo que está en la nube se queda ahí.',
    loss_one:
      '{{count}} cambio no ha llegado a la nube y se perderá para siempre. Para conservarlo, inicia sesión en esa cuenta.',
    loss_other:
      '{{count}} cambios no han llegado a la nube y se perderán para siempre. Para conservarlos, inicia sesión en esa cuenta.',
    done: 'Se quitaron de este dispositivo los registros de {{email}}.',
    unsent_one: '{{count}} cambio no ha llegado a la nube.',
    unsent_other: '{{count}} cambios no han llegado a la nube.',
  },
  leave: {
    question: '¿Cerrar sesión?',
    safe: 'Tus registros están a salvo en la nube. Se quitan de este dispositivo y sus recordatorios se detienen.',
    anyway: 'Cerrar sesión igualmente',
    unsent_one: '{{count}} cambio no ha llegado a la nube',
    unsent_other: '{{count}} cambios no han llegado a la nube',
    unsentStays:
      'Si cierras sesión, lo no enviado queda oculto en este dispositivo hasta que vuelvas a iniciarla aquí. Los recordatorios se detienen.',
    bothStay_one:
      'Si cierras sesión, lo no enviado queda oculto en este dispositivo hasta que vuelvas a iniciarla aquí. También la opción de recuperar {{count}} pesaje. Los recordatorios se detienen.',
    bothStay_other:
      'Si cierras sesión, lo no enviado queda oculto en este dispositivo hasta que vuelvas a iniciarla aquí. También la opción de recuperar {{count}} pesajes. Los recordatorios se detienen.',
    replaced_one: 'Aún puedes recuperar {{count}} pesaje',
    replaced_other: 'Aún puedes recuperar {{count}} pesajes',
    replacedStays:
      'Otro dispositivo reemplazó lo que anotaste aquí, así que tu versión no está en la nube. Si cierras sesión, queda oculta en este dispositivo hasta que vuelvas a iniciarla aquí. Los recordatorios se detienen.',
  },
  deletion: {
    link: 'Eliminar cuenta',
    whatGoes: 'Qué se elimina con tu cuenta',
    goes: {
      weighIns: 'Todos los pesajes, con sus notas',
      drinks: 'Tus bebidas y sus tamaños',
      meals: 'Horarios, comidas y recordatorios',
      profile: 'Tu correo, ajustes, premium y comentarios',
    },
    when: 'Todo se elimina al instante de la nube y de este dispositivo, y de los demás cuando vuelvan a conectarse. Antes puedes guardar una copia.',
    confirmItIsYou: 'Confirma que eres tú',
    action: 'Eliminar mi cuenta',
    question: '¿Eliminar esta cuenta para siempre?',
    warning: 'No se podrán recuperar {{email}} ni sus registros.',
  },
} satisfies Translation<typeof english>;
