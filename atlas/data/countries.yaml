# Model-written: what people call countries, beside their official names in each language.
AE: UAE, Emirates
AG: Antigua
BA: Bosnia
BL: St Barts, St Barths
BQ: Bonaire
CD: DRC, DR Congo, Zaire
CV: Cape Verde, Cabo Verde
CZ: Czech Republic, Czech
DO: DR, Dominican Rep
FK: Falklands
FO: Faroes
GB: UK, Britain, Great Britain
KN: St Kitts
KR: Korea
KY: Caymans, Cayman
LK: Ceylon
MK: Macedonia
MM: Burma
NL: Holland
NZ: NZ, Aotearoa
IR: Persia
PG: PNG
PS: Palestine
SA: Saudi, KSA
SJ: Svalbard, Spitsbergen
SZ: Swaziland
TC: Turks and Caicos
TH: Siam
TL: East Timor
TR: Turkey
TT: Trinidad
US: US, USA, America, The States, United States of America
VA: Vatican
VC: St Vincent, Grenadines
VG: BVI
VI: USVI, Virgin Islands
