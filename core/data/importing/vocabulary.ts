import { wordsOf } from './text';
import type { FileUnit } from './types';

/* Header words in the common languages, written without their spaces and punctuation. */

export const WEIGHT = wordsOf(`
  weight weights weighin wt bw mass gewicht poids peso pes vikt vekt vægt paino waga masa hmotnost
  váha súly testsúly greutate težina ağırlık kilosu berat cânnặng вес вага масса тегло βάρος
  体重 體重 체중 몸무게 น้ำหนัก वजन وزن الوزن משקל`);

/** These leave the meaning of a weight word alone. Any other word, such as "goal", changes it. */
export const WEIGHT_FILLER = wordsOf(`
  body my actual measured scale recorded logged value in en em i körper lichaams kropps corporal
  corporeo corporel ciała badan тела`);

/** The weight, where no column is more plainly named. */
export const WEIGHT_VARIANT = wordsOf('average avg daily morning current am');
export const WEIGHT_ALONE = wordsOf('recorded');

export const UNITS: Record<FileUnit, string[]> = {
  kg: wordsOf(`kg kgs kilo kilos kilogram kilograms kilogramm kilogrammes kilogramos quilos
    кг 公斤 千克 キロ`),
  lb: wordsOf('lb lbs pound pounds libras livres фунты 磅'),
  st: wordsOf('st stone stones stlb stlbs'),
  g: wordsOf('g gram grams gramm'),
  jin: wordsOf('斤'),
};

/** Names of the date column, the likeliest kind first. */
export const DATES = [
  wordsOf(`
    date datum fecha data dato dátum päivämäärä pvm tarih tanggal ngày дата ημερομηνία 日期 日付 날짜
    วันที่ تاريخ التاريخ תאריך datetime dateandtime datumzeit datumuhrzeit datumunduhrzeit dateheure
    dateetheure fechayhora datahora dataehora dataeora 日時 測定日 測定日時 测量时间 측정일
    measurementdate measuredate dateofmeasurement timeofmeasurement measurementtime measuredat
    measuredon messdatum messzeit weighindate entrydate logdate recorddate daterecorded
    recordedat loggedat localdate`),
  wordsOf('day tag jour día giorno dag dzień päivä день'),
  wordsOf(`
    timestamp zeitstempel zeitpunkt horodatage start startdate starttime from when epoch unixtime`),
];

export const TIME = wordsOf(`
  time timeofday hour zeit uhrzeit heure hora horário ora orario tijd tid klockslag aika czas
  godzina saat время час 时间 時間 時刻 시간 measurementtime`);

/** Dates that are about the row or the person, and not about the weighing. */
export const OTHER_DATE = /creat|updat|modif|sync|export|^end|finish|delet/;
export const BIRTH_DATE = /birth|^dob$|geburt|naiss|nacim|nasci/;

export const ROLES = {
  note: wordsOf(`
    note notes comment comments remark remarks memo log notiz notizen kommentar kommentare bemerkung
    bemerkungen anmerkung anmerkungen commentaire commentaires remarque remarques nota notas
    comentario comentarios observaciones observação observações obs commento commenti notitie
    notities opmerking opmerkingen anteckning anteckningar notatka uwagi komentarz poznámka заметка
    заметки комментарий примечание 备注 備註 備考 メモ コメント 메모
    description diary journal annotation annotations`),
  drink: wordsOf(`
    drink drinks drinktype drinkname beverage beverages beveragetype getränk getränke bebida bebidas
    boisson bevanda напиток`),
  unit: wordsOf(`
    unit units uom weightunit weightunits massunit unitofmeasure einheit einheiten unité unidad
    unidade unità eenheid enhet jednostka единица 单位 単位 단위`),
  person: wordsOf(`
    familymember familymembers member membername user username userid person profile profilename
    name nickname who benutzer nutzer familienmitglied familienmitglieder utilisateur nom usuario
    nombre nome utente gebruiker naam namn пользователь имя 用户 成员 姓名 名前 사용자 이름`),
  metric: wordsOf(`
    metric metricname type datatype recordtype measurement measurementtype measure key category
    parameter indicator typ tipo messung mesure`),
  value: wordsOf(
    'value amount quantity qty reading wert valeur valor valore waarde значение',
  ),
  deleted: wordsOf(
    'deleted isdeleted deletedat deleteddate removed gelöscht supprimé eliminado',
  ),
  estimated: wordsOf(
    'interpolated isinterpolated weightisinterpolated estimated isestimated',
  ),
  year: wordsOf('year jahr année año ano anno jaar år 年'),
  month: wordsOf('month monat mois mes mese maand månad 月'),
  /** A training log's weight is the one that was lifted. */
  repetitions: wordsOf('reps repetitions wiederholungen'),
};

/** Parts of many names that are not for notes, such as "Log ID" and "Obsolete". */
export const NOTE_ONLY_ALONE = wordsOf('log obs');

export const DRINKS = wordsOf(`
  water tea coffee juice milk soda beer wine wasser tee kaffee saft milch bier wein agua café zumo
  jugo leche cerveza vino eau thé hydration`);

export const VOLUMES = wordsOf(`
  ml cl dl l oz floz ounces cups glasses liter liters litre litres litros milliliters millilitres`);

export const NO = wordsOf('false no n f 0 nein falsch non faux falso não nee');

/** A title that says no more than that its section is a plan. "New goal!" is a remark. */
export const PLANNED_TITLE =
  /^\W*(my |weight )?(goal|target|trend|ziel|objectif|objetivo)\w*( weights?)?\W*$/i;

/** What marks a row's type as being about a plan. */
export const PLANNED = /goal|target|trend|ziel|objectif|objetivo/i;

/** What marks a metric such as "Weight (goal)" as something other than a reading. */
export const NOT_A_READING =
  /goal|target|trend|ideal|change|fat|lean|muscle|bone|%/;

/** January to December, one language to a string. A date may shorten a name to three letters. */
export const MONTHS = [
  'january february march april may june july august september october november december',
  'januar februar märz april mai juni juli august september oktober november dezember',
  'jänner feber mrz',
  'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  'januari februari maart april mei juni juli augustus september oktober november december',
  'januari februari mrt',
  'januar februar marts april maj juni juli augusti september oktober november desember',
  'stycznia lutego marca kwietnia maja czerwca lipca sierpnia września października listopada grudnia',
  'января февраля марта апреля мая июня июля августа сентября октября ноября декабря',
].map(wordsOf);

export const WEEKDAYS = wordsOf(`
  monday tuesday wednesday thursday friday saturday sunday montag dienstag mittwoch donnerstag
  freitag samstag sonntag lundi mardi mercredi jeudi vendredi samedi dimanche lunes martes
  miércoles jueves viernes sábado domingo segunda terça quarta quinta sexta lunedì martedì
  mercoledì giovedì venerdì sabato domenica maandag dinsdag woensdag donderdag vrijdag zaterdag
  zondag`);

export const DATE_FILLER = wordsOf(
  'st nd rd th er of at de del feira a as um om kl uhr г r 年 月 日 년 월 일',
);
