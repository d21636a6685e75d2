import type { Language } from './language';

export const GERMAN: Language = {
  months: `januar janner jan, februar feb, marz maerz mrz mar, april apr, mai, juni jun, juli jul, august aug,
    september sept sep, oktober okt, november nov, dezember dez`,
  weekdays:
    'montag mo, dienstag di, mittwoch mi, donnerstag do, freitag fr, samstag sa, sonntag so',
  nextDay: 'folgetag, am folgetag, nachster tag, am nachsten tag',
  cues: {
    flight:
      'flug, fluge, flugnummer, flugnr, hinflug, ruckflug, abflug, bordkarte, flugdaten, fluggesellschaft',
    train: 'zug, zuge, zugnummer, bahn, nachtzug, zugbindung, bahncard',
    bus: 'bus, fernbus, reisebus',
    ferry: 'fahre, uberfahrt, fahrticket',
    cruise: 'kreuzfahrt, kreuzfahrten, seetag, balkonkabine, landausfluge',
    depart:
      'ab, abfahrt, abflug, abfahrtszeit, abflugzeit, abreise, startet, fahrt ab, ablegen, einschiffung',
    arrive: 'an, ankunft, ankunftszeit, landung, landet, erreicht, anlegen, ausschiffung',
    from: 'von, ab, start, startbahnhof, abflugort',
    to: 'nach, ziel, zielbahnhof, zielort',
    aside: `gekauft, gebucht am, buchungsdatum, ausgestellt, ausstellungsdatum, erstellt, gesendet, zahlung,
      bezahlt, dauer, flugdauer, flugzeit, fahrzeit, reisezeit, reisedauer, umstiegszeit, umsteigezeit,
      aufenthalt, einstieg, einsteigen, schliesst, offnet, storno, stornierung, annahmeschluss, meldeschluss,
      gepackabgabe, gepackaufgabe, erreichbar, hotline, rechnungsdatum, fallig, buchung vom, schrieb, mo fr,
      taglich, fruhstuck, gultigkeit`,
    limit: 'bis, bis zum, vor, spatestens, spatestens um, zwischen, statt',
    outward: 'hinfahrt, hinflug, hinreise',
    return: 'ruckfahrt, ruckflug, ruckreise',
    former:
      'bisher, bisherige, bisheriger, ursprunglich, ursprungliche, ursprunglicher, alter flug, alte flugzeiten',
    revised: 'neu, neue, neuer, jetzt',
    locator: 'buchungscode, buchungsreferenz, reservierungscode, referenz, bestatigungsnummer',
    order: `buchungsnummer, buchungsnr, buchung, auftragsnummer, auftrag, reservierungsnummer, bestellnummer,
      vorgangsnummer, buchungsbestatigung`,
    ticket: 'ticketnummer, ticketcode, fahrkarte, fahrschein',
    number: 'nr, nummer, lautet, ist',
    service: 'linie, verbindung',
    operator: 'durchgefuhrt von, betreiber, reederei',
    detail:
      'gleis, gl, wagen, wg, platz, platze, pl, sitz, sitzplatz, kabine, klasse, kl, steig, bahnsteig',
    name: 'herr, frau, hallo, reisender, fahrgast, passagier, schiff, richtung, uber, umstieg in',
    stop: 'hbf, hb, hauptbahnhof, bahnhof, bf, flughafen, hafen, zob, busbahnhof, fernbf',
    joiner: 'am, im, an der, ob der, bei',
    plain: `alle, auf, aus, bitte, betrag, dank, danke, das, datum, dem, der, des, die, direkt, ein, eine, einfache,
      erwachsene, erwachsener, es, fahrt, fur, geehrte, geehrter, gepack, gesamt, gesamtpreis, gilt, gultig,
      guten, haben, halt, handgepack, ihr, ihre, ihren, ihrer, ihnen, mit, nicht, nur, oder, person, preis,
      produkte, reise, reisedatum, reisende, reservierung, sehr, sie, sind, sparpreis, flexpreis, tag, tarif,
      uhr, uhrzeit, um, umstieg, und, uns, vielen, vom, wir, wird, zeit, zu, zum, zur, bestatigt, deine, dein,
      strecke`,
  },
};
