# Model-written: the names by which travellers know the main airlines.
3U: Sichuan Airlines
4Y: Discover Airlines
4Z: Airlink
5J: Cebu Pacific
6E: IndiGo
7C: Jeju Air
9C: Spring Airlines
A3: Aegean Airlines
AA: American Airlines
AC: Air Canada
AD: Azul
AF: Air France
AH: Air Algérie
AI: Air India
AK: AirAsia
AM: Aeroméxico
AR: Aerolíneas Argentinas
AS: Alaska Airlines
AT: Royal Air Maroc
AV: Avianca
AY: Finnair
AZ: ITA Airways
B6: JetBlue
BA: British Airways
BR: EVA Air
BT: airBaltic
BW: Caribbean Airlines
BY: TUI Airways
CA: Air China
CI: China Airlines
CM: Copa Airlines
CX: Cathay Pacific
CZ: China Southern
D7: AirAsia X
D8: Norwegian
DE: Condor
DL: Delta Air Lines
DY: Norwegian
EC: easyJet
EI: Aer Lingus
EK: Emirates
EN: Air Dolomiti
ET: Ethiopian Airlines
EW: Eurowings
EY: Etihad Airways
F8: Flair Airlines
F9: Frontier Airlines
FA: FlySafair
FD: Thai AirAsia
FI: Icelandair
FJ: Fiji Airways
FR: Ryanair
FZ: flydubai
G3: Gol
G4: Allegiant Air
G9: Air Arabia
GA: Garuda Indonesia
GF: Gulf Air
GK: Jetstar Japan
GQ: Sky Express
H2: Sky Airline
HA: Hawaiian Airlines
HU: Hainan Airlines
HV: Transavia
HX: Hong Kong Airlines
HY: Uzbekistan Airways
I2: Iberia Express
IB: Iberia
ID: Batik Air
IX: Air India Express
J2: Azerbaijan Airlines
JA: JetSMART
JL: Japan Airlines
JQ: Jetstar
JT: Lion Air
JU: Air Serbia
JX: Starlux Airlines
KC: Air Astana
KE: Korean Air
KL: KLM
KM: KM Malta Airlines
KQ: Kenya Airways
KU: Kuwait Airways
LA: LATAM
LG: Luxair
LH: Lufthansa
LM: Loganair
LO: LOT Polish Airlines
LS: Jet2
LX: Swiss
LY: El Al
ME: Middle East Airlines
MF: Xiamen Airlines
MH: Malaysia Airlines
MK: Air Mauritius
MM: Peach
MS: EgyptAir
MU: China Eastern
MX: Breeze Airways
NH: All Nippon Airways
NT: Binter
NZ: Air New Zealand
OS: Austrian Airlines
OU: Croatia Airlines
OZ: Asiana Airlines
PC: Pegasus Airlines
PD: Porter Airlines
PG: Bangkok Airways
PK: Pakistan International Airlines
PR: Philippine Airlines
QF: Qantas
QP: Akasa Air
QR: Qatar Airways
QS: Smartwings
RJ: Royal Jordanian
RK: Ryanair UK
RO: Tarom
S4: Azores Airlines
SA: South African Airways
SG: SpiceJet
SK: SAS
SN: Brussels Airlines
SQ: Singapore Airlines
SU: Aeroflot
SV: Saudia
SY: Sun Country Airlines
TG: Thai Airways
TK: Turkish Airlines
TN: Air Tahiti Nui
TO: Transavia France
TP: TAP Air Portugal
TR: Scoot
TS: Air Transat
TU: Tunisair
U2: easyJet
UA: United Airlines
UL: SriLankan Airlines
UO: HK Express
UX: Air Europa
V7: Volotea
VA: Virgin Australia
VB: Viva
VJ: Vietjet Air
VN: Vietnam Airlines
VS: Virgin Atlantic
VY: Vueling
W4: Wizz Air Malta
W6: Wizz Air
W9: Wizz Air UK
WB: RwandAir
WF: Widerøe
WK: Edelweiss
WN: Southwest Airlines
WS: WestJet
WY: Oman Air
X3: TUI fly
XQ: SunExpress
XY: flynas
Y4: Volaris
ZG: Zipair
