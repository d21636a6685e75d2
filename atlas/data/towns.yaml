# Model-written: the towns that travellers know, each country's best first.
# A town is its English name, then any nicknames or GeoNames' own name after slashes,
# then "@ region" if the country has a larger namesake.

# Europe
AL: Tirana, Sarandë, Berat, Gjirokastër, Ksamil, Shkodër
AT: Vienna/Wien, Salzburg, Innsbruck, Hallstatt, Graz, Kitzbühel, Zell am See, St Anton am Arlberg/St Anton, Ischgl
BA: Sarajevo, Mostar
BE: Brussels, Bruges/Brugge, Ghent/Gent, Antwerp/Antwerpen, Leuven, Ypres/Ieper, Ostend, Dinant, Spa
BG: Sofia, Plovdiv, Varna, Veliko Tarnovo, Nesebar, Bansko
BY: Minsk, Gomel/Homyel, Grodno/Hrodna
CH: Zurich, Lucerne/Luzern, Geneva/Genève, Interlaken, Zermatt, Bern, Basel, Lausanne, Lugano, St Moritz, Grindelwald, Lauterbrunnen, Montreux, Davos, Verbier, Gstaad
CY: Paphos, Larnaca, Limassol, Nicosia, Ayia Napa
CZ: Prague/Praha, Český Krumlov, Brno, Karlovy Vary, Kutná Hora, Pilsen, Olomouc
DE: Berlin, Munich/München, Hamburg, Cologne/Köln, Dresden, Frankfurt/Frankfurt am Main, Heidelberg, Nuremberg/Nürnberg, Rothenburg ob der Tauber/Rothenburg, Leipzig, Freiburg, Bamberg, Potsdam, Baden-Baden, Füssen, Trier, Hanover/Hannover, Garmisch-Partenkirchen, Weimar
DK: Copenhagen, Aarhus/Århus, Odense, Skagen, Billund
EE: Tallinn, Tartu, Pärnu
ES: Barcelona, Madrid, Seville/Sevilla, Granada, Valencia, San Sebastián/Donostia, Málaga, Bilbao, Córdoba, Palma/Palma de Mallorca, Toledo, Santiago de Compostela, Salamanca, Ronda, Cádiz, Segovia, Girona, Marbella, Alicante, Benidorm, Sitges, Nerja, Tarifa, Pamplona, Santander, Jerez de la Frontera/Jerez
FI: Helsinki, Rovaniemi, Turku, Tampere, Porvoo
FR: Paris/City of Light, Nice, Lyon, Bordeaux, Marseille, Strasbourg, Avignon, Annecy, Colmar, Cannes, Chamonix/Chamonix-Mont-Blanc, Aix-en-Provence/Aix, Toulouse, Carcassonne, Biarritz, Saint-Tropez, Saint-Malo, Versailles, Arles, Reims, Lille, Dijon, Antibes, Honfleur, Lourdes, Tours, Montpellier, Dunkirk, Giverny, Èze, Val-d'Isère
GB: London, Edinburgh, Bath, York, Oxford, Cambridge, Manchester, Liverpool, Glasgow, Belfast, Brighton, Bristol, Cardiff, Inverness, Stratford-upon-Avon, Canterbury, St Andrews, Birmingham/Brum, Newcastle upon Tyne/Newcastle, Kingston upon Hull/Hull, Chester, Windermere, Oban, Fort William, Derry, Reading
GR: Athens, Thessaloniki, Chania, Heraklion/Irakleion, Nafplio, Oia, Fira, Delphi, Rethymno, Patras/Pátra
HR: Dubrovnik, Split, Zagreb, Hvar, Rovinj, Zadar, Pula, Trogir, Korčula
HU: Budapest, Eger, Pécs, Szentendre
IE: Dublin, Galway/Gaillimh, Cork, Killarney, Kilkenny, Dingle, Limerick/Luimneach
IS: Reykjavík, Akureyri, Húsavík
IT: Rome/Roma/Eternal City, Florence/Firenze, Venice/Venezia, Milan/Milano, Naples/Napoli, Bologna, Verona, Siena, Turin/Torino, Pisa, Palermo, Sorrento, Positano, Amalfi, Lucca, Taormina, Matera, Genoa, Como, Bari, Lecce, Assisi, San Gimignano, Syracuse/Siracusa, Padua/Padova, Mantua/Mantova, Parma, Ravenna, Bellagio, Portofino, Alberobello, Cortina d'Ampezzo/Cortina, Pompeii/Pompei, Ravello, Orvieto
LT: Vilnius, Kaunas, Klaipėda, Trakai
LV: Riga, Jūrmala
MC: Monaco, Monte Carlo
ME: Kotor, Budva, Podgorica
MK: Skopje, Ohrid
MT: Valletta, Sliema
NL: Amsterdam, Rotterdam, The Hague/Den Haag, Utrecht, Haarlem, Delft, Maastricht, Leiden
NO: Oslo, Bergen, Tromsø, Stavanger, Ålesund, Trondheim
PL: Kraków, Warsaw, Gdańsk, Wrocław, Zakopane, Poznań, Toruń
PT: Lisbon, Porto/Oporto, Sintra, Lagos, Funchal, Coimbra, Évora, Faro, Cascais, Braga, Albufeira, Óbidos, Nazaré, Aveiro, Tavira
RO: Bucharest, Brașov, Sibiu, Cluj-Napoca/Cluj, Sighișoara
RS: Belgrade, Novi Sad
RU: Moscow, Saint Petersburg/SPb/Piter, Kazan, Sochi, Rostov-on-Don/Rostov-na-Donu, Nizhny Novgorod/Nizhniy Novgorod
SE: Stockholm, Gothenburg/Göteborg, Malmö, Visby, Kiruna, Uppsala
SI: Ljubljana, Bled, Piran
SK: Bratislava, Košice
TR: Istanbul, Antalya, Göreme, Bodrum, Izmir, Fethiye, Kaş, Marmaris, Ankara, Alanya, Kuşadası
UA: Kyiv/Kiev, Lviv, Odesa/Odessa

# Asia and the Middle East
AE: Dubai, Abu Dhabi, Sharjah
CN: Beijing, Shanghai, Xi'an, Chengdu, Guilin, Hangzhou, Guangzhou/Canton, Suzhou, Shenzhen, Lijiang, Yangshuo, Zhangjiajie, Lhasa, Dali
HK: Hong Kong/HK
ID: Ubud, Yogyakarta/Jogja, Jakarta, Denpasar, Kuta, Labuan Bajo
IL: Jerusalem, Tel Aviv, Haifa, Eilat, Nazareth, Acre
IN: Delhi, Jaipur, Mumbai/Bombay, Agra, Udaipur, Varanasi, Kochi/Cochin, Bengaluru/Bangalore, Kolkata/Calcutta, Chennai/Madras, Jodhpur, Rishikesh, Jaisalmer, Amritsar, Leh, Shimla, Darjeeling, Hampi, Munnar, Manali @ Himachal Pradesh, Pushkar, Prayagraj/Allahabad, New Delhi
JO: Amman, Aqaba, Jerash
JP: Tokyo, Kyoto, Osaka, Hiroshima, Nara/Nara-shi, Hakone, Kanazawa, Sapporo, Fukuoka, Nikko, Takayama, Kamakura, Nagasaki, Kobe, Naha
KH: Siem Reap, Phnom Penh, Kampot
KR: Seoul, Busan, Gyeongju, Jeonju
KZ: Almaty, Astana
LA: Luang Prabang, Vientiane, Vang Vieng
LK: Colombo, Kandy, Galle, Nuwara Eliya
MM: Yangon/Rangoon, Mandalay
MN: Ulaanbaatar/Ulan Bator
MY: Kuala Lumpur/KL, George Town, Malacca/Melaka, Kota Kinabalu/KK, Kuching, Johor Bahru/JB
NP: Kathmandu, Pokhara
OM: Muscat, Nizwa, Salalah
PH: Manila, Cebu City/Cebu, El Nido, Coron
PS: Bethlehem, Ramallah, Jericho
SA: Riyadh, Jeddah, AlUla, Mecca/Makkah, Medina
SG: Singapore/SG
TH: Bangkok, Chiang Mai, Krabi, Ayutthaya/Phra Nakhon Si Ayutthaya, Chiang Rai, Pattaya, Hua Hin, Pai
TW: Taipei, Tainan, Kaohsiung, Hualien/Hualien City
UZ: Samarkand, Bukhara, Khiva, Tashkent
VN: Hanoi, Ho Chi Minh City/Saigon/HCMC, Hoi An, Da Nang, Hue, Sa Pa, Nha Trang, Da Lat, Ninh Binh, Ha Long

# Africa
EG: Cairo, Luxor, Aswan, Sharm el-Sheikh/Sharm, Hurghada, Alexandria, Dahab
KE: Nairobi, Mombasa, Lamu
MA: Marrakesh/Marrakech, Fez/Fès, Chefchaouen, Essaouira, Casablanca, Tangier, Rabat, Agadir
NA: Windhoek, Swakopmund
TN: Tunis, Hammamet, Sousse
TZ: Arusha, Dar es Salaam, Moshi
ZA: Cape Town/Mother City, Johannesburg/Joburg/Jozi, Durban, Stellenbosch, Knysna, Hermanus, Gqeberha/Port Elizabeth
ZM: Livingstone, Lusaka
ZW: Victoria Falls/Vic Falls, Harare

# The Americas
AR: Buenos Aires/BA/BsAs/Baires, Mendoza, Bariloche/San Carlos de Bariloche, El Calafate, Ushuaia, Salta
BO: La Paz, Sucre, Uyuni, Santa Cruz de la Sierra/Santa Cruz
BR: Rio de Janeiro/Rio, São Paulo/Sampa, Salvador, Florianópolis/Floripa, Paraty, Foz do Iguaçu, Manaus, Búzios/Armação dos Búzios
BZ: San Pedro, Belize City, San Ignacio, Placencia
CA: Toronto, Vancouver, Montreal, Quebec City/Québec, Banff, Victoria, Ottawa, Whistler, Calgary, Halifax, Niagara Falls, Tofino
CL: Santiago/Santiago de Chile, Valparaíso/Valpo, San Pedro de Atacama, Puerto Natales, Pucón
CO: Cartagena, Medellín, Bogotá, Santa Marta, Salento
CR: San José, La Fortuna, Tamarindo, Quepos
CU: Havana, Trinidad, Varadero, Viñales
DO: Punta Cana, Santo Domingo, Puerto Plata
EC: Quito, Cuenca, Baños
GT: Antigua Guatemala, Guatemala City, Flores
JM: Montego Bay/MoBay, Negril, Ocho Rios, Kingston
MX: Mexico City/CDMX/DF, Cancún, Oaxaca, Tulum, Playa del Carmen, Puerto Vallarta, Cabo San Lucas/Cabo, San Miguel de Allende, Mérida, Guadalajara, Guanajuato, Acapulco/Acapulco de Juárez, Puerto Escondido, Sayulita, Querétaro/Santiago de Querétaro
PA: Panama City/Panamá, Bocas del Toro
PE: Cusco/Cuzco, Lima, Arequipa, Puno
PR: San Juan
US: >-
  New York/New York City/NYC/NY/Big Apple/纽约, San Francisco/SF/San Fran, Los Angeles/LA, Las Vegas/Vegas/Sin City, Chicago/Windy City/Chi-town, Washington/Washington DC/DC, New Orleans/NOLA/Big Easy, Miami, Orlando, Boston/Beantown, Honolulu, San Diego, Seattle, Nashville, Austin/ATX, Philadelphia/Philly, Charleston @ South Carolina, Savannah, Santa Fe, Key West, Portland, Denver, Sedona, Palm Springs, Aspen, Moab, Napa, Santa Barbara, Monterey, Asheville, Salt Lake City, Oklahoma City, Kansas City/KC, Detroit/Motor City, Memphis, Baltimore/Bmore, Anchorage, Vail, Park City, Carmel-by-the-Sea, Hollywood @ California
UY: Montevideo, Punta del Este, Colonia del Sacramento

# Oceania
AU: Sydney, Melbourne, Cairns, Brisbane/Brissie, Perth, Gold Coast, Adelaide, Hobart, Byron Bay, Darwin, Alice Springs, Port Douglas, Broome
NZ: Queenstown, Auckland, Wellington, Rotorua, Christchurch, Wanaka, Taupo
