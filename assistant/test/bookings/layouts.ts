export const SMALL_PRINT = `Total 184.20, paid on 1 March 2027 at 09:12.
Where next? Madrid from £24.99, Athens from £39.99. Book by 23:59 on 14 March 2027.
Our help desk in Leeds is open from 08:00 to 20:00, and the airport train runs all day from 05:10 to 23:25.
Your rights are set out in Regulation EC 261/2004 and the Montreal Convention of 28 May 1999.
These terms have applied to all of our tickets from 7 May 2025.`;

/** Invented confirmations, one for each way of laying a journey out. */
export const LAYOUTS = [
  {
    name: 'labelled fields with deadlines',
    text: `Booking reference: HT7Q2W
Booked on 1 March 2027 08:40
Flight TP 1331
From: London Gatwick
To: Porto
Date: Wed 2 June 2027
Bag drop closes: 09:50
Departs: 10:35
Arrives: 12:55`,
    legs: ['flight TP1331 LGW 2027-06-02T10:35+01:00 OPO 2027-06-02T12:55+01:00 HT7Q2W'],
  },
  {
    name: 'a summary above its connection',
    text: `Agency booking no. 7720193348
Airline reference 4KD9PZ
Manchester (MAN) to Singapore (SIN), Tue 8 June, 14:45 - 15:05 +1
QR28
14:45 Manchester (MAN)
23:40 Doha (DOH)
Layover 2h 20m
QR946
02:00 Doha (DOH)
15:05 Singapore (SIN)`,
    legs: [
      'flight QR28 MAN 2027-06-08T14:45+01:00 DOH 2027-06-08T23:40+03:00 4KD9PZ',
      'flight QR946 DOH 2027-06-09T02:00+03:00 SIN 2027-06-09T15:05+08:00 4KD9PZ',
    ],
  },
  {
    name: 'the two ways side by side',
    text: `Irish Ferries booking number 5519027
Outward   Return
Holyhead - Dublin   Dublin - Holyhead
3 July 2027   10 July 2027
Departs 14:10   Departs 08:05
Arrives 17:25   Arrives 11:30`,
    legs: [
      'ferry Holyhead 2027-07-03T14:10+01:00 Dublin 2027-07-03T17:25+01:00 5519027',
      'ferry Dublin 2027-07-10T08:05+01:00 Holyhead 2027-07-10T11:30+01:00 5519027',
    ],
  },
  {
    name: "an agent's booking system",
    text: ' 1 UA 934K 15JUL Q EWRLHR HK2 830A 840P /DCUA*N4TQ7B /E',
    legs: ['flight UA934 EWR 2027-07-15T08:30-04:00 LHR 2027-07-15T20:40+01:00 N4TQ7B'],
  },
  {
    name: 'a notice of change',
    text: `Reservation code R8VN3C
Previous flight
SK1415 Stockholm (ARN) - Copenhagen (CPH), 4 May 2027, 07:00 - 08:10
New flight
SK1419 Stockholm (ARN) - Copenhagen (CPH), 4 May 2027, 09:20 - 10:30`,
    legs: ['flight SK1419 ARN 2027-05-04T09:20+02:00 CPH 2027-05-04T10:30+02:00 R8VN3C'],
  },
  {
    name: 'a German timetable',
    text: `Ihre Fahrkarte, Auftragsnummer 410277
Hinfahrt am 21.05.2027
Köln Hbf   ab 08:55   Gleis 6   ICE 103
Mannheim Hbf   an 10:23   Gleis 4`,
    legs: [
      'train ICE 103 Köln Hbf 2027-05-21T08:55+02:00 Mannheim Hbf 2027-05-21T10:23+02:00 410277',
    ],
  },
  {
    name: 'a French timeline',
    text: `Votre dossier : QXWKTR
Aller le jeudi 1er juillet, durée 2h08
10h04 Paris Montparnasse
TGV 8473, voiture 12, place 31
12h12 Bordeaux Saint-Jean`,
    legs: [
      'train TGV 8473 Paris Montparnasse 2027-07-01T10:04+02:00 Bordeaux Saint-Jean 2027-07-01T12:12+02:00 QXWKTR',
    ],
  },
  {
    name: 'Spanish prose',
    text: 'Tu localizador es 7GH2KD. El autobús sale de Sevilla el 9 de abril de 2027 a las 7:30 y llega a Faro a las 9:10.',
    legs: ['bus Sevilla 2027-04-09T07:30+02:00 Faro 2027-04-09T09:10+01:00 7GH2KD'],
  },
  {
    name: 'Italian columns',
    text: `Codice prenotazione: B5NW8E
Volo   Da   A   Data   Partenza   Arrivo
AZ 1777   Roma Fiumicino   Palermo   6 ago 2027   08:15   09:20`,
    legs: ['flight AZ1777 FCO 2027-08-06T08:15+02:00 PMO 2027-08-06T09:20+02:00 B5NW8E'],
  },
  {
    name: "a cruise's ports of call",
    text: `Cunard cruise, booking number 8820431
Date   Port   Arrive   Depart
6 June 2027   Southampton   -   17:00
8 June 2027   Bergen   08:00   18:00
9 June 2027   Stavanger   09:00   17:00
11 June 2027   Hamburg   07:00   -`,
    legs: ['cruise Southampton 2027-06-06T17:00+01:00 Hamburg 2027-06-11T07:00+02:00 8820431'],
  },
];
