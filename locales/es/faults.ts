import type english from '../en/faults';
import type { Translation } from '../translation';

export default {
  // Forms
  tooLong: 'Usa {{max}} caracteres como máximo.',
  tooShort: 'Usa al menos {{min}} caracteres.',
  nameMissing: 'Escribe un nombre.',
  messageMissing: 'Escribe un mensaje.',
  dateMissing: 'Elige una fecha.',
  unlikelyYear: 'Revisa el año.',
  chooseEarlierDay: 'Elige hoy o un día anterior.',
  notClockTime: 'Usa una hora entre las 00:00 y las 23:59.',
  outOfRange: 'Escribe entre {{min}} y {{max}} {{unit}}.',
  minutesOutOfRange: 'Escribe entre {{min}} y {{max}} minutos.',
  notWholeMinutes: 'Escribe entre {{min}} y {{max}} minutos enteros.',
  notAmount: 'Escribe un número entre {{min}} y {{max}} {{unit}}.',
  amountTooLow: 'Es demasiado poco. Escribe entre {{min}} y {{max}} {{unit}}.',
  amountTooHigh: 'Es demasiado. Escribe entre {{min}} y {{max}} {{unit}}.',

  // The account
  emailMissing: 'Escribe tu correo.',
  notEmail: 'Escribe un correo, como nombre@example.com.',
  emailIncomplete: 'Escribe la dirección completa, como nombre@example.com.',
  newPasswordMissing: 'Elige una contraseña.',
  passwordMissing: 'Escribe tu contraseña.',
  passwordTooLong: 'Una contraseña tiene {{max}} caracteres como máximo.',
  samePassword: 'Elige una contraseña distinta de la actual.',
  codeMissing: 'Escribe el código.',
  notResetCode: 'El código tiene {{short}} o {{long}} dígitos.',
  notEmailCode: 'El código tiene {{digits}} dígitos.',
  commonPassword: 'Esa contraseña es demasiado común. Elige otra.',
  wrongCode: 'El código es incorrecto o ya no vale. Revísalo o pide uno nuevo.',
  wrongCredentials: 'El correo o la contraseña son incorrectos.',
  wrongPassword: 'Esa no es tu contraseña.',
  unauthorized: 'Vuelve a iniciar sesión.',
  signedOut: 'Tu sesión está cerrada.',
  accountDeleted: 'Esta cuenta se eliminó.',
  signUpsClosed:
    'Este servidor no admite cuentas nuevas. Pregunta a quien lo administra.',
  emailNotListed:
    'Este servidor solo admite los correos autorizados por quien lo administra.',
  emailInUse: 'Ese correo ya tiene una cuenta.',
  emailUnconfirmed:
    'Este correo nunca se confirmó. Elige entre conservar su cuenta o empezar de cero.',
  mayHaveSignedUp:
    'No hay conexión o se perdió la respuesta. Puede que tu cuenta se haya creado. Reinténtalo para saberlo o inicia sesión más tarde con esta contraseña.',
  mayHaveReset:
    'No hay conexión o se perdió la respuesta. Puede que tu nueva contraseña se haya guardado. Reinténtalo para saberlo o inicia sesión con ella más tarde.',
  mayHaveChangedPassword:
    'No hay conexión o se perdió la respuesta. Puede que tu contraseña haya cambiado. Reinténtalo para saberlo y guarda ambas hasta entonces.',
  mayHaveChangedEmail:
    'No hay conexión o se perdió la respuesta. Puede que tu correo haya cambiado. Reinténtalo para saberlo.',
  mayHaveDeleted:
    'No hay conexión o se perdió la respuesta. Puede que tu cuenta se haya eliminado. Si es así, sus registros se borrarán de este dispositivo cuando vuelva a conectarse.',
  purchasesOff: 'Este servidor no vende nada.',
  purchaseFailed: 'La compra no se completó. Inténtalo de nuevo.',
  purchasesUnknown: 'No se pudieron consultar tus compras. Inténtalo de nuevo.',

  // Meals
  reminderRepeated: 'Este recordatorio ya existe.',
  tooManyReminders:
    'Usa como máximo {{max}} recordatorios antes de una comida y otros tantos después.',
  wrongMealCount: 'Un horario tiene de 1 a {{max}} comidas.',
  mealTimeTaken: 'Ya hay otra comida a esta hora.',
  wrongOffset: 'Escribe horas y minutos enteros, menos de 24 horas en total.',
  firstMealNotAtZero: 'La primera comida va a los 0 minutos.',
  weekdayMissing: 'Elige al menos un día.',
  sundayCovered: 'El domingo ya está cubierto por «{{name}}».',
  mondayCovered: 'El lunes ya está cubierto por «{{name}}».',
  tuesdayCovered: 'El martes ya está cubierto por «{{name}}».',
  wednesdayCovered: 'El miércoles ya está cubierto por «{{name}}».',
  thursdayCovered: 'El jueves ya está cubierto por «{{name}}».',
  fridayCovered: 'El viernes ya está cubierto por «{{name}}».',
  saturdayCovered: 'El sábado ya está cubierto por «{{name}}».',
  dateCovered: 'Ese día ya está cubierto por «{{name}}».',
  mealGone: 'Esa comida ya no está prevista.',
  alreadyEaten: '{{meal}} ya figura como comida tomada.',
  alreadySkipped: '{{meal}} ya figura como comida omitida.',
  timePassed: 'Elige una hora que aún no haya pasado.',
  timeTooLongAgo: 'Elige una hora de hace menos de una hora, o posterior.',
  notHourly: 'Hoy no se aplica ningún horario por horas.',
  scheduleGone: 'Ese horario se eliminó.',

  // Drinks and weigh-ins
  dayNotCome: 'Ese día aún no ha llegado.',
  timeNotCome: 'Esa hora aún no ha llegado.',
  sameAsStart: 'Elige una hora distinta de la de inicio.',
  lastSize: 'Una bebida necesita al menos un tamaño.',
  sizesFull: 'Una bebida admite {{max}} tamaños. Elimina uno para añadir otro.',
  sizeTwice: 'Esta bebida ya tiene ese tamaño.',
  sizesUsedUp:
    'Esta bebida ya ha tenido demasiados tamaños para admitir otro. Cambia uno de los que tiene.',
  sizeGone: 'Ese tamaño se eliminó en otro dispositivo.',
  drinkGone: 'Esa bebida se eliminó en otro dispositivo.',
  weighInGone: 'Ese pesaje se eliminó en otro dispositivo.',
  drinksOnTheirWay:
    'Tus bebidas anteriores aún están en camino. Inténtalo de nuevo cuando lleguen.',
  weighInsOnTheirWay:
    'Tus pesajes anteriores aún están en camino. Inténtalo de nuevo cuando lleguen.',

  // Reports
  daysOnTheirWay:
    'Tus días anteriores aún están en camino. Inténtalo de nuevo cuando lleguen.',
  reportDateOutside: 'Elige un día entre el año {{year}} y hoy.',
  reportEndsEarly: 'El último día no puede ser anterior al primero.',
  reportTooLong: 'Son {{days}} días. Elige como máximo {{max}}.',

  // This device
  changedSince: 'Eso ha cambiado desde entonces, así que se conservó.',
  dayOnItsWay:
    'Ese día aún está llegando de la nube. Inténtalo de nuevo cuando llegue.',
  clockLooksWrong:
    'El reloj de este dispositivo parece estar mal, así que no se guardó nada. Corrige su fecha o elige «Mi reloj está bien» en la parte superior de Hoy.',
  storageFailed:
    'Este dispositivo no pudo usar su almacenamiento, así que no se guardó nada. Libera espacio e inténtalo de nuevo.',
  storedByNewerVersion:
    'Tus registros se guardaron con una versión más reciente de Meal Reminder. Actualiza la app para abrirlos. No se cambió nada.',
  needsHttps:
    'Abre esta página con HTTPS. Con HTTP, un navegador no puede guardar tus registros de forma segura.',
  noBrowserSettings: 'Una página no puede abrir los ajustes del navegador.',

  // The server
  offline:
    'No hay conexión o el servidor no responde. Inténtalo de nuevo en un momento.',
  serverDown:
    'El servidor no está disponible ahora. Inténtalo de nuevo en un momento.',
  refusedWithoutReason: 'El servidor lo rechazó.',
  accountFull:
    'Esta cuenta ya tiene todos los registros que permite el servidor.',
  waitMinutes_one: 'Demasiados intentos. Inténtalo de nuevo en un minuto.',
  waitMinutes_other:
    'Demasiados intentos. Inténtalo de nuevo en {{count}} minutos.',
  tooMuchAtOnce:
    'Hay demasiado en curso a la vez. Inténtalo de nuevo en breve.',
  busy: 'El servidor está ocupado. Inténtalo de nuevo en breve.',
  failed: 'El servidor falló. Inténtalo de nuevo.',
  databaseDown:
    'El servidor no puede usar su base de datos ahora. Inténtalo de nuevo en breve.',

  // Malformed calls and records, which other programs meet more often than people do
  invalidInput: 'Este dato no es válido.',
  malformedRequest:
    'La dirección, las cabeceras o la longitud de la solicitud son incorrectas.',
  wrongContentType: 'Usa application/json.',
  notJson: 'Envía JSON válido, en UTF-8.',
  notFound: 'No hay nada en esta dirección.',
  tooDeep: 'Anida {{max}} niveles como máximo.',
  tooManyBytes: 'Envía {{max}} bytes como máximo.',
  tooManyEntries: 'Contiene más de {{max}} elementos en una lista.',
  tooManyValues: 'Contiene más de {{max}} valores.',
  tooManyObjects: 'Contiene más de {{max}} objetos.',
  tooManyMalformed: 'Hay demasiados con errores.',
  tooManyLargeRecords: 'Envía menos registros grandes a la vez.',
  tooManyParts:
    'Un registro admite {{max}} como máximo, incluidos los eliminados.',
  tooManyFieldStamps: 'Indica {{max}} campos como máximo.',
  unknownType: 'Usa uno de estos tipos: {{types}}.',
  notDate: 'Usa una fecha real, como AAAA-MM-DD.',
  notStamp: 'Usa una fecha y hora en formato ISO.',
  yearOutOfRange: 'Usa un año entre 0000 y 9999.',
  notTimeZone: 'Usa el nombre de una zona horaria, como Europe/Berlin.',
  notId: 'Usa de 1 a 80 letras, dígitos o _ . : -',
  notDeviceId: 'Usa el id de un dispositivo.',
  notDeviceSecret: 'Usa de 22 a 128 letras, dígitos, - o _.',
  idRepeated: 'Cada uno necesita su propio id.',
  idNotInPath: 'Usa el id que está en la ruta.',
  idNotDate: 'El id de un {{type}} es su fecha.',
  keepsItsDate: 'Un registro conserva su fecha. Elimínalo y anota otro.',
} satisfies Translation<typeof english>;
