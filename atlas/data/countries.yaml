# Model-written: what people call countries, beside their official names in each language.
AE: UAE, Emirates
AG: Antigua, Caribbean
AW: Caribbean
BA: Bosnia
BB: Caribbean
BL: St Barts, St Barths
BQ: Bonaire
CD: DRC, DR Congo, Zaire
CV: Cape Verde, Cabo Verde
CZ: Czech Republic, Czech
DK: Scandinavia
DO: DR, Dominican Rep, Caribbean
FK: Falklands
FO: Faroes
GB: UK, Britain, Great Britain
IR: Persia
JM: Caribbean
KN: St Kitts
KR: Korea
KY: Caymans, Cayman
LC: Caribbean
LK: Ceylon
MK: Macedonia
MM: Burma
NL: Holland
NO: Scandinavia
NZ: NZ, Aotearoa
PG: PNG
PR: Caribbean
PS: Palestine
SA: Saudi, KSA
SE: Scandinavia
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
