# Model-written: the guides that are known for each theme of Help me choose, the best known first.
# The themes are defined in assistant/src/destinations/themes.
beaches: >-
  male, mahe, zanzibar, mauritius, cancun, krabi, barbados, maui, phuket, tahiti, koh-samui,
  algarve, punta-cana, aruba, mallorca, el-nido, tulum, nadi, rarotonga, bali, nassau, goa, chania,
  honolulu, saint-lucia, langkawi, curacao, montego-bay, cagliari, gran-canaria, rhodes, corfu,
  antalya, tenerife, gold-coast, ibiza, miami, mykonos, florianopolis, bodrum, lanzarote, paphos,
  da-nang, los-cabos, puerto-vallarta, mombasa, hurghada, sharm-el-sheikh, rio-de-janeiro, sydney,
  naha, san-diego, malaga, nice, valencia, split, hoi-an, cape-town, santorini, heraklion, san-juan,
  apia, cebu, barcelona, san-sebastian, perth, bari, malta, dubrovnik, key-west, durban, salvador,
  cartagena, tel-aviv, dubai, busan, jeju, pattaya, essaouira, brighton
islands: >-
  mahe, male, tahiti, mauritius, el-nido, zanzibar, maui, bali, rarotonga, nadi, santorini,
  koh-samui, saint-lucia, corfu, mallorca, madeira, chania, barbados, rhodes, mykonos, sao-miguel,
  langkawi, aruba, curacao, malta, tenerife, krabi, phuket, lanzarote, gran-canaria, cagliari,
  ibiza, heraklion, split, nassau, lofoten, galapagos, honolulu, naha, jeju, cebu, paphos,
  montego-bay, key-west, hobart, palermo, catania, apia, punta-cana, san-juan, victoria
tropics: >-
  male, mahe, tahiti, mauritius, bali, zanzibar, nadi, rarotonga, el-nido, krabi, saint-lucia, maui,
  koh-samui, barbados, phuket, langkawi, tulum, punta-cana, aruba, nassau, cancun, honolulu, goa,
  montego-bay, curacao, cairns, la-fortuna, apia, cebu, mombasa, san-juan, kota-kinabalu, key-west,
  puerto-vallarta, kochi
coast: >-
  amalfi-coast, algarve, cinque-terre, dubrovnik, nice, mallorca, chania, kotor, split,
  san-sebastian, madeira, cape-town, sydney, corfu, santorini, essaouira, malta, lisbon, cagliari,
  bari, valencia, malaga, krabi, maui, san-diego, galway, lofoten, halifax, hoi-an, zanzibar,
  cartagena, porto, barcelona, tenerife, bodrum, antalya, rio-de-janeiro, key-west, palermo, rhodes,
  paphos, lanzarote, gran-canaria, mykonos, ibiza, heraklion, marseille, brighton, cork, sao-miguel,
  bergen, victoria, hobart, gold-coast, perth, auckland, florianopolis, valparaiso, puerto-vallarta,
  los-cabos, goa, da-nang, busan, jeju, naha, phuket, koh-samui, el-nido, mauritius, mahe, barbados,
  tulum, honolulu, miami, catania, genoa, izmir, trieste, gdansk
resorts: >-
  cancun, punta-cana, mauritius, male, montego-bay, antalya, phuket, tenerife, los-cabos, aruba,
  nadi, koh-samui, sharm-el-sheikh, mallorca, barbados, gran-canaria, hurghada, bali, algarve,
  rhodes, nassau, lanzarote, dubai, paphos, bodrum, puerto-vallarta, corfu, heraklion, langkawi,
  da-nang, zanzibar, saint-lucia, maui, honolulu, curacao, mombasa, goa, gold-coast, malaga, pattaya
diving: >-
  male, cairns, sharm-el-sheikh, el-nido, hurghada, cebu, tahiti, galapagos, curacao, nadi,
  zanzibar, bali, cancun, kota-kinabalu, mahe, phuket, mauritius, koh-samui, tulum, rarotonga,
  krabi, maui, naha, malta, nassau, aruba, barbados, mombasa, key-west, saint-lucia, apia
surfing: >-
  bali, algarve, honolulu, gold-coast, essaouira, lanzarote, florianopolis, maui, san-sebastian,
  sydney, san-salvador, san-diego, gran-canaria, lisbon, durban, puerto-vallarta, cape-town,
  tenerife, lima, barbados, da-nang, los-angeles, rio-de-janeiro, perth, dakar, nadi, los-cabos,
  porto
sailing: >-
  split, el-nido, corfu, bodrum, ha-long, dubrovnik, krabi, nassau, mahe, tahiti, kotor, mallorca,
  auckland, saint-lucia, nadi, mykonos, stockholm, sydney, amalfi-coast, rhodes, ibiza, cagliari,
  nice, malta, phuket, antalya, key-west
mountains: >-
  dolomites, banff, interlaken, zermatt, chamonix, pokhara, puerto-natales, queenstown, cusco,
  yosemite, innsbruck, bariloche, lofoten, kathmandu, thimphu, ushuaia, anchorage, bishkek, almaty,
  annecy, andorra-la-vella, madeira, la-paz, brasov, tbilisi, denver, salzburg, ljubljana, lucerne,
  vancouver, salt-lake-city, yellowstone, lake-como, inverness, tromso, bergen, mendoza, arequipa,
  quito, christchurch, calgary, yerevan, sarajevo, kotor, chiang-rai, kandy, santiago
hiking: >-
  puerto-natales, dolomites, pokhara, banff, cusco, queenstown, interlaken, madeira, chamonix,
  yosemite, zermatt, lofoten, kathmandu, grand-canyon, bariloche, hobart, inverness, moab,
  innsbruck, sedona, sao-miguel, thimphu, yellowstone, bishkek, ushuaia, bergen, reykjavik,
  tenerife, ljubljana, cape-town, jeju, cinque-terre, anchorage, annecy, mallorca, chania,
  gran-canaria, vancouver, denver, brasov, tbilisi, almaty, arequipa, antigua-guatemala, la-fortuna,
  kota-kinabalu, chiang-mai, maui, christchurch, rotorua, andorra-la-vella, santiago-de-compostela,
  galway, kotor, amalfi-coast, tromso
climbing: >-
  chamonix, yosemite, krabi, dolomites, moab, innsbruck, zermatt, interlaken, mallorca, banff,
  pokhara
skiing: >-
  zermatt, chamonix, banff, innsbruck, dolomites, sapporo, queenstown, bariloche, interlaken,
  andorra-la-vella, salt-lake-city, vancouver, denver, santiago, ushuaia, christchurch, sofia,
  almaty, brasov, sarajevo, mendoza, salzburg, krakow, tbilisi
snow: >-
  rovaniemi, tromso, banff, zermatt, sapporo, quebec-city, interlaken, innsbruck, dolomites,
  chamonix, reykjavik, lofoten, queenstown, bariloche, ushuaia, anchorage, tallinn, helsinki,
  salzburg, andorra-la-vella, almaty, brasov, salt-lake-city, lucerne, montreal, oslo
arctic: rovaniemi, tromso, lofoten, reykjavik, anchorage
aurora: tromso, rovaniemi, reykjavik, lofoten, anchorage
midnightSun: lofoten, tromso, rovaniemi, reykjavik, anchorage
glaciers: >-
  reykjavik, puerto-natales, bergen, lofoten, anchorage, ushuaia, tromso, queenstown, banff,
  zermatt, chamonix, interlaken
lakes: >-
  lake-como, banff, annecy, interlaken, ljubljana, queenstown, bariloche, lucerne, pokhara,
  inverness, salzburg, udaipur, sao-miguel, hangzhou, antigua-guatemala, geneva, rotorua, zurich,
  verona, helsinki, stockholm, rovaniemi
volcanoes: >-
  reykjavik, sao-miguel, la-fortuna, catania, maui, lanzarote, antigua-guatemala, rotorua, tenerife,
  yellowstone, naples, bali, yogyakarta, san-pedro-de-atacama, quito, jeju, santorini, arequipa
waterfalls: >-
  victoria-falls, puerto-iguazu, reykjavik, yosemite, la-fortuna, interlaken, maui, sao-miguel,
  luang-prabang, madeira, bali, bergen, yellowstone
canyons: >-
  grand-canyon, moab, sedona, petra, yosemite, yellowstone, arequipa, san-pedro-de-atacama,
  cappadocia, muscat, windhoek, almaty
desert: >-
  san-pedro-de-atacama, petra, marrakesh, muscat, windhoek, moab, abu-dhabi, sedona, aswan, dubai,
  doha, grand-canyon, phoenix, luxor, ulaanbaatar, cairo, tunis, fes, santa-fe, las-vegas
stars: >-
  san-pedro-de-atacama, moab, petra, tenerife, sedona, grand-canyon, queenstown, windhoek, maui,
  yellowstone, ulaanbaatar, christchurch, yosemite
jungle: >-
  la-fortuna, kota-kinabalu, cairns, puerto-iguazu, chiang-mai, luang-prabang, panama-city, bali,
  langkawi, saint-lucia, krabi, chiang-rai, quito, san-jose, kigali, antananarivo, kandy, tulum
safari: >-
  arusha, nairobi, victoria-falls, windhoek, johannesburg, kampala, kigali, mombasa, cape-town,
  durban
wildlife: >-
  galapagos, arusha, la-fortuna, nairobi, yellowstone, victoria-falls, kota-kinabalu, cairns,
  hobart, antananarivo, cape-town, anchorage, windhoek, kigali, kampala, ushuaia, banff, kandy,
  johannesburg, quito, panama-city, victoria, adelaide, brisbane, chengdu, sao-miguel, inverness,
  brasov
whales: >-
  sao-miguel, tromso, reykjavik, maui, los-cabos, victoria, madeira, tenerife, cape-town, vancouver,
  anchorage, puerto-vallarta
nature: >-
  banff, queenstown, lofoten, reykjavik, sao-miguel, yosemite, dolomites, la-fortuna, yellowstone,
  puerto-natales, madeira, interlaken, hobart, inverness, bariloche, bergen, guilin, ljubljana,
  pokhara, anchorage, grand-canyon, maui, ha-long, luang-prabang, el-nido, jeju, victoria-falls,
  chamonix, zermatt, moab, sedona, ushuaia, tromso, rotorua, cairns, kota-kinabalu, puerto-iguazu,
  thimphu, bishkek, galway, vancouver, victoria, christchurch, lucerne, annecy, innsbruck, kandy,
  chiang-rai, langkawi, krabi, saint-lucia, san-pedro-de-atacama, windhoek, arusha, galapagos,
  brasov, kotor
wilderness: >-
  lofoten, puerto-natales, sao-miguel, banff, inverness, rovaniemi, yellowstone, hobart, anchorage,
  ushuaia, san-pedro-de-atacama, bariloche, thimphu, rarotonga, el-nido, yosemite, windhoek,
  ulaanbaatar, bishkek, reykjavik, tromso, moab, grand-canyon, galapagos, apia
countryside: >-
  siena, avignon, bath, inverness, galway, annecy, brasov, sao-miguel, ljubljana, bordeaux,
  luang-prabang, guilin, chiang-rai, hoi-an, bali, cork, york, bari, kandy, hobart, mendoza,
  salzburg, dolomites, chania, corfu, madeira, heidelberg, kochi
adrenaline: >-
  queenstown, interlaken, victoria-falls, la-fortuna, moab, pokhara, chamonix, cairns, banff,
  cape-town, rotorua, reykjavik, cusco, dolomites, bariloche, innsbruck, ljubljana, la-paz, cebu,
  vancouver, madeira
cycling: >-
  amsterdam, mallorca, copenhagen, annecy, dolomites, moab, lanzarote, hoi-an, bordeaux, tenerife,
  vancouver, ljubljana, guilin, taipei, utrecht, ghent, avignon, siena, nice, valencia,
  gran-canaria, portland, chamonix, innsbruck
roadTrips: >-
  reykjavik, queenstown, inverness, lofoten, banff, moab, yellowstone, hobart, galway, maui,
  cape-town, grand-canyon, sao-miguel, windhoek, dolomites, san-francisco, christchurch, bariloche,
  halifax, los-angeles, las-vegas, sedona, anchorage, melbourne, perth, algarve, siena, bari, cork,
  denver, bergen
railways: >-
  interlaken, zermatt, kandy, bergen, lucerne, tokyo, cusco, inverness, kyoto, innsbruck, banff,
  christchurch, york, salzburg
hotSprings: >-
  budapest, reykjavik, sao-miguel, rotorua, la-fortuna, bath, sapporo, tbilisi, helsinki, taipei,
  istanbul, banff, marrakesh, fukuoka, yellowstone, kanazawa, kyoto, dolomites, ljubljana
wellness: >-
  bali, chiang-mai, tulum, goa, koh-samui, sedona, kochi, pokhara, luang-prabang, la-fortuna,
  thimphu, kandy, phuket, madeira, ibiza
gardens: >-
  kyoto, madeira, singapore, kanazawa, amsterdam, victoria, london, marrakesh, granada, lake-como,
  hangzhou, cape-town, cordoba
blossom: >-
  kyoto, tokyo, osaka, nara, seoul, kanazawa, washington, hiroshima, busan, fukuoka, jeju, vancouver
autumnLeaves: >-
  kyoto, quebec-city, boston, nara, seoul, montreal, kanazawa, halifax, ottawa, inverness,
  bariloche, queenstown
art: >-
  paris, florence, london, madrid, new-york, amsterdam, vienna, rome, berlin, mexico-city, venice,
  washington, chicago, bilbao, barcelona, basel, milan, the-hague, tokyo, munich, antwerp, bruges,
  nice, malaga, los-angeles, philadelphia, dresden, santa-fe, oslo, melbourne
history: >-
  rome, athens, istanbul, cairo, kyoto, jerusalem, florence, prague, cusco, london, beijing, krakow,
  edinburgh, vienna, luxor, xian, granada, malta, fes, samarkand, delhi, berlin, paris, seville,
  venice, york, siem-reap, washington, boston, lisbon, cartagena, mexico-city, cordoba, naples,
  palermo, siena, oxford, bath, cambridge, bruges, tallinn, dubrovnik, split, budapest, sarajevo,
  gdansk, thessaloniki, rhodes, jaipur, agra, varanasi, hanoi, hue, hoi-an, nara, kanazawa, seoul,
  yogyakarta, marrakesh, tunis, petra, oaxaca, merida, quebec-city, philadelphia, charleston,
  antigua-guatemala, quito, yerevan, tbilisi, izmir, dublin, salzburg, verona, porto
ruins: >-
  rome, athens, luxor, cairo, siem-reap, cusco, petra, merida, naples, izmir, aswan, xian,
  yogyakarta, heraklion, amman, mexico-city, oaxaca, tulum, antalya, split, tunis, malta, paphos,
  catania, avignon, rhodes, guatemala-city, alexandria, thessaloniki, palermo
oldTowns: >-
  prague, bruges, edinburgh, tallinn, dubrovnik, krakow, york, siena, salzburg, kotor, brasov,
  ghent, heidelberg, granada, quebec-city, strasbourg, nuremberg, rhodes, cartagena, hoi-an,
  florence, ljubljana, porto, antigua-guatemala, vilnius, riga, annecy, inverness, malta, bath,
  oxford, cambridge, verona, cordoba, seville, venice, gdansk, bern, lucerne, avignon, chania,
  split, coimbra, santiago-de-compostela, wroclaw, graz, bratislava, bologna, san-miguel-de-allende,
  fes, cusco, sarajevo, tbilisi, lisbon, stockholm, utrecht, san-marino
modernHistory: >-
  berlin, krakow, hiroshima, warsaw, sarajevo, gdansk, ho-chi-minh-city, nuremberg, london,
  phnom-penh, belfast, washington, malta, budapest, tirana, riga
architecture: >-
  barcelona, chicago, rome, prague, florence, paris, vienna, istanbul, venice, granada, budapest,
  rotterdam, samarkand, seville, jaipur, brasilia, valencia, riga, bilbao, agra
design: >-
  copenhagen, rotterdam, milan, helsinki, stockholm, tokyo, bilbao, chicago, berlin, singapore,
  valencia, basel, brasilia
palaces: >-
  jaipur, vienna, udaipur, london, paris, granada, beijing, istanbul, seville, seoul, agra, bangkok
temples: >-
  kyoto, siem-reap, luang-prabang, chiang-mai, varanasi, kathmandu, thimphu, bali, nara, bangkok,
  yogyakarta, kandy, chiang-rai, kanazawa, tokyo, chennai, hue, vientiane, taipei, seoul, beijing,
  udaipur
churches: >-
  rome, santiago-de-compostela, jerusalem, florence, seville, krakow, cologne, york, barcelona,
  paris, milan, oxford, cambridge, bath, strasbourg, siena, venice, prague, vienna, malta, yerevan,
  quito
mosques: >-
  istanbul, samarkand, fes, granada, cordoba, cairo, marrakesh, abu-dhabi, muscat, kuala-lumpur,
  doha, sarajevo, tashkent, tunis, casablanca, rabat, antalya, lahore, bandar-seri-begawan, baku
bazaars: marrakesh, fes, istanbul, cairo, jaipur, muscat, delhi, samarkand, tunis, zanzibar, doha
christmasMarkets: >-
  vienna, nuremberg, strasbourg, prague, dresden, cologne, salzburg, munich, budapest, tallinn,
  krakow, basel, zagreb, copenhagen, bruges, edinburgh, heidelberg, berlin, innsbruck, wroclaw,
  gdansk, riga, vilnius, brussels, frankfurt, leipzig, york, graz
food: >-
  tokyo, bologna, san-sebastian, bangkok, mexico-city, osaka, lyon, lima, oaxaca, naples, penang,
  istanbul, hanoi, singapore, paris, rome, taipei, hong-kong, new-orleans, seoul, chengdu, lisbon,
  barcelona, palermo, tbilisi, new-york, copenhagen, hoi-an, melbourne, porto, seville, chiang-mai,
  florence, delhi, marrakesh, chania, valencia, amalfi-coast, cape-town, madrid, bilbao, turin,
  bari, catania, siena, bordeaux, marseille, athens, thessaloniki, london, kyoto, fukuoka,
  ho-chi-minh-city, kuala-lumpur, mumbai, kochi, montreal, chicago, san-francisco, charleston,
  austin, buenos-aires, mendoza, granada, malaga, nice, avignon, verona, hobart, adelaide
streetFood: >-
  bangkok, penang, hanoi, taipei, mexico-city, osaka, ho-chi-minh-city, singapore, oaxaca,
  chiang-mai, delhi, kuala-lumpur, chengdu, seoul, palermo, istanbul, mumbai, marrakesh, naples
fineDining: >-
  san-sebastian, tokyo, paris, copenhagen, lima, lyon, kyoto, new-york, london, hong-kong, singapore
seafood: >-
  lisbon, san-sebastian, porto, algarve, halifax, galway, marseille, busan, lima, hobart, bergen,
  sapporo, essaouira, boston, bari, tokyo, bordeaux, santiago-de-compostela, cork, sydney, seattle,
  vancouver, charleston, chania, split, catania, malaga, naples
vegetarian: >-
  chiang-mai, bali, berlin, taipei, chennai, london, jaipur, kochi, los-angeles, portland,
  bengaluru, mumbai, delhi, udaipur, varanasi, kathmandu, singapore, kuala-lumpur, bangkok, kyoto,
  kandy
wine: >-
  bordeaux, mendoza, siena, porto, cape-town, adelaide, florence, tbilisi, avignon, verona, turin,
  san-francisco, strasbourg, santiago, lyon, santorini, queenstown, bilbao, melbourne, hobart,
  madeira, catania, auckland, wellington, perth, budapest, yerevan, chisinau, portland
beer: >-
  prague, munich, dublin, brussels, bruges, portland, ghent, cologne, edinburgh, galway, denver,
  krakow, nuremberg, manchester, antwerp, amsterdam, berlin, london, san-diego, york, cork, glasgow,
  liverpool, bratislava, budapest
spirits: >-
  edinburgh, inverness, oaxaca, havana, barbados, dublin, guadalajara, glasgow, montego-bay,
  san-juan, nashville
cafes: >-
  vienna, paris, melbourne, lisbon, budapest, turin, copenhagen, buenos-aires, hanoi, medellin,
  rome, prague, seattle, stockholm, trieste, amsterdam, berlin, seoul, wellington, portland,
  chiang-mai, krakow, porto, sarajevo
nightlife: >-
  berlin, ibiza, budapest, las-vegas, bangkok, barcelona, amsterdam, prague, miami, mykonos,
  belgrade, madrid, new-orleans, krakow, rio-de-janeiro, buenos-aires, cancun, lisbon, seoul,
  medellin, hamburg, dublin, new-york, london, phuket, nashville, tokyo, split, goa, pattaya,
  koh-samui, bali, mallorca, tenerife, manchester, liverpool, glasgow, brighton, bucharest, tbilisi,
  warsaw, riga, sofia, athens, valencia, malta, bodrum, mexico-city, sao-paulo, cartagena, san-juan,
  tulum, austin, montreal, chicago, los-angeles, gold-coast, melbourne, osaka, hong-kong,
  ho-chi-minh-city, tel-aviv, cape-town, accra
groupParties: >-
  prague, budapest, krakow, las-vegas, ibiza, amsterdam, barcelona, dublin, nashville, lisbon, riga,
  berlin, miami, new-orleans, bratislava, cancun, mallorca, malaga, algarve, split, mykonos,
  tenerife, belgrade, bucharest, hamburg, liverpool, brighton, austin, los-cabos, phuket, pattaya,
  gold-coast
liveMusic: >-
  new-orleans, nashville, austin, memphis, havana, chicago, dublin, liverpool, galway, new-york,
  glasgow, london, berlin, manchester, salvador, lisbon, kingston
classicalMusic: >-
  vienna, salzburg, milan, prague, verona, budapest, dresden, berlin, venice, paris, munich, london
theatre: london, new-york, edinburgh, chicago, las-vegas, vienna
dance: >-
  buenos-aires, havana, seville, rio-de-janeiro, medellin, cartagena, salvador, san-juan, granada,
  santo-domingo
festivals: >-
  rio-de-janeiro, new-orleans, salvador, edinburgh, port-of-spain, venice, oaxaca, munich, seville,
  valencia, tenerife, cologne
literature: >-
  edinburgh, dublin, oxford, london, paris, bath, cambridge, buenos-aires, prague, porto, lisbon,
  york
popCulture: tokyo, osaka, seoul, taipei, los-angeles, hong-kong
sport: >-
  barcelona, madrid, manchester, liverpool, london, buenos-aires, melbourne, munich, milan, boston,
  rio-de-janeiro
golf: >-
  algarve, edinburgh, malaga, phoenix, dubai, mauritius, los-cabos, inverness, punta-cana, antalya,
  orlando, tenerife
casinos: las-vegas, macau, monaco, singapore, nassau
shopping: >-
  milan, paris, tokyo, new-york, dubai, london, seoul, hong-kong, singapore, bangkok, istanbul,
  kuala-lumpur, los-angeles
themeParks: >-
  orlando, los-angeles, tokyo, osaka, gold-coast, paris, singapore, hong-kong, san-diego,
  copenhagen, abu-dhabi, dubai, shanghai
bigCities: >-
  tokyo, new-york, hong-kong, seoul, shanghai, london, singapore, bangkok, dubai, osaka,
  mexico-city, chicago, istanbul, sao-paulo, mumbai, taipei, kuala-lumpur, shenzhen, paris,
  los-angeles, delhi, beijing, cairo, berlin, toronto, ho-chi-minh-city, las-vegas, buenos-aires,
  jakarta, manila, guangzhou, dhaka, kolkata, bengaluru, chennai, lagos, johannesburg, nairobi,
  lima, bogota, santiago, houston, dallas, atlanta, madrid, rome, barcelona, milan, sydney,
  melbourne, miami, hanoi, chengdu, athens, casablanca, san-francisco
cityBreaks: >-
  lisbon, barcelona, prague, amsterdam, rome, paris, budapest, copenhagen, porto, vienna, seville,
  london, berlin, edinburgh, krakow, florence, new-york, madrid, istanbul, tokyo, montreal, chicago,
  melbourne, singapore, buenos-aires, mexico-city, kyoto, valencia, sydney, cape-town, dublin,
  stockholm, munich, milan, athens, bologna, naples, venice, bruges, ghent, ljubljana, tallinn,
  riga, vilnius, gdansk, warsaw, nice, lyon, bordeaux, malaga, bilbao, san-sebastian, granada,
  split, helsinki, oslo, hamburg, brussels, antwerp, turin, verona, salzburg, bath, york, glasgow,
  liverpool, manchester, boston, san-francisco, washington, new-orleans, nashville, charleston,
  savannah, quebec-city, toronto, vancouver, seattle, san-diego, miami, austin, philadelphia, seoul,
  taipei, hong-kong, osaka, bangkok, hanoi, kuala-lumpur, penang, marrakesh, rio-de-janeiro,
  cartagena, honolulu, belgrade, sofia, bucharest, zagreb, bratislava, sarajevo, thessaloniki,
  marseille, palermo, wellington, auckland, hobart
alternative: >-
  berlin, melbourne, lisbon, portland, tbilisi, mexico-city, austin, valparaiso, glasgow, budapest,
  montreal, rotterdam, belgrade, leipzig, athens, marseille, manchester, brighton, hamburg, warsaw,
  antwerp, seoul, sao-paulo, medellin, buenos-aires, penang, wellington
colour: >-
  cartagena, jaipur, havana, cinque-terre, oaxaca, marrakesh, cappadocia, santorini, hoi-an,
  valparaiso, lisbon, san-miguel-de-allende, amalfi-coast, antigua-guatemala, kyoto, lofoten,
  venice, fes, porto, curacao, salvador, udaipur, varanasi, guilin, dolomites, cape-town, san-juan
gothic: edinburgh, brasov, prague, new-orleans, york, savannah, bruges
windswept: >-
  inverness, lofoten, galway, reykjavik, sao-miguel, bergen, ushuaia, hobart, puerto-natales,
  halifax, edinburgh
cultureShock: >-
  varanasi, marrakesh, delhi, tokyo, hanoi, fes, kathmandu, jaipur, cairo, samarkand, bangkok,
  la-paz, ulaanbaatar, mumbai
romance: >-
  paris, venice, santorini, amalfi-coast, florence, lake-como, prague, bruges, kyoto, rome, verona,
  udaipur, seville, lisbon, vienna, male, tahiti, saint-lucia, dubrovnik, bali, mahe, maui,
  mauritius, budapest, quebec-city, cartagena, hoi-an, charleston, marrakesh, porto, annecy, siena,
  cinque-terre, granada, salzburg, kotor, cappadocia, madeira, bath, edinburgh, ljubljana, nice,
  savannah, san-miguel-de-allende, buenos-aires, luang-prabang, zanzibar, koh-samui, key-west,
  sedona, queenstown, barbados
honeymoons: >-
  male, tahiti, mahe, mauritius, santorini, saint-lucia, bali, maui, amalfi-coast, nadi, zanzibar,
  rarotonga, lake-como, koh-samui
luxury: >-
  male, dubai, monaco, tahiti, mahe, amalfi-coast, lake-como, santorini, mauritius, paris, mykonos,
  zermatt, abu-dhabi, saint-lucia, nice, maui, singapore, los-cabos
relaxation: >-
  male, mahe, luang-prabang, mauritius, rarotonga, madeira, bali, algarve, koh-samui, zanzibar,
  sao-miguel, hoi-an, lake-como, langkawi, tahiti, corfu, nadi, chania, maui, mallorca, krabi,
  annecy, saint-lucia, barbados, lanzarote, siena, goa, kotor, chiang-mai, aruba, paphos, tenerife,
  gran-canaria, rhodes, cagliari, avignon, essaouira, el-nido, apia, curacao, punta-cana, tulum,
  pokhara, kochi, udaipur, chiang-rai, lucerne, ljubljana, bath, inverness, galway, victoria,
  sedona, key-west, naha, jeju, nara, kanazawa
hiddenGems: >-
  sao-miguel, ljubljana, tbilisi, luang-prabang, sarajevo, kotor, hobart, samarkand, oaxaca, muscat,
  lofoten, tirana, vilnius, kanazawa, brasov, bari, ghent, rarotonga, thimphu, bishkek, cagliari,
  turin, yerevan, coimbra, cuenca, tallinn, madeira, chania, wroclaw, chiang-rai, genoa, bologna,
  essaouira, thessaloniki, skopje, almaty, tashkent, ulaanbaatar, apia, windhoek, antananarivo,
  trieste, graz, gdansk, chisinau, baku, arequipa, merida, montevideo, yogyakarta, hue, kaohsiung,
  kota-kinabalu, dakar, maputo, kigali, nantes, leipzig
crowds: >-
  venice, santorini, barcelona, dubrovnik, paris, rome, amsterdam, mykonos, florence, amalfi-coast,
  cinque-terre, kyoto, bali, phuket, cancun, prague, london, new-york, las-vegas, ibiza, dubai,
  orlando, bangkok, tokyo, pattaya, punta-cana, tulum, mallorca, honolulu, delhi, hong-kong,
  istanbul, lisbon, marrakesh, budapest, edinburgh, krakow
families: >-
  orlando, algarve, mallorca, copenhagen, san-diego, singapore, london, tenerife, gold-coast,
  la-fortuna, honolulu, tokyo, lanzarote, vancouver, sydney, nadi, mauritius, dubai, cancun,
  amsterdam, valencia, corfu, paphos, rovaniemi, chania, gran-canaria, maui, yellowstone, banff,
  punta-cana, antalya, rhodes, phuket, bali, los-angeles, paris, osaka, hong-kong, cairns, brisbane,
  stockholm, edinburgh, york, barcelona, malaga, annecy, interlaken, salzburg, washington, aruba,
  nassau, barbados, langkawi, da-nang, naha, rotorua, queenstown, munich, berlin, hamburg, rome,
  lake-como, dolomites, nice, lisbon, madeira, split, dublin, oslo, helsinki, chicago, new-york,
  cape-town, chiang-mai, hoi-an, taipei, seoul, kuala-lumpur, auckland, melbourne, montreal,
  toronto, budapest, prague, ljubljana
solo: >-
  lisbon, tokyo, chiang-mai, copenhagen, kyoto, amsterdam, taipei, melbourne, edinburgh, reykjavik,
  bali, porto, singapore, dublin, ljubljana, berlin, seoul, queenstown, budapest, hoi-an, vancouver,
  barcelona, krakow, prague, vienna, stockholm, madrid, seville, bangkok, hanoi, luang-prabang,
  mexico-city, oaxaca, medellin, sydney, montreal, new-york, london
safety: >-
  copenhagen, tokyo, singapore, reykjavik, kyoto, vienna, taipei, ljubljana, lisbon, helsinki,
  zurich, stockholm, seoul, vancouver, auckland, porto, edinburgh, amsterdam, melbourne, madeira,
  sydney, munich, lucerne, osaka, oslo, salzburg, bern, geneva, dublin, prague, tallinn, bruges,
  malta, mallorca, algarve, tenerife, sao-miguel, montreal, quebec-city, toronto, victoria, banff,
  queenstown, wellington, hobart, honolulu, kanazawa, fukuoka, hong-kong, interlaken, bergen,
  mauritius, mahe, kigali, windhoek, barbados, aruba, montevideo, la-fortuna, chiang-mai, penang
easyAccess: >-
  vienna, copenhagen, singapore, amsterdam, berlin, munich, washington, stockholm, valencia, london,
  barcelona, nice, sydney, vancouver, salzburg, bordeaux, seville, lucerne, san-diego, tenerife,
  mallorca, rotterdam, helsinki, oslo, zurich, hamburg, chicago, toronto, melbourne, tokyo, malaga,
  lanzarote, gran-canaria, paphos, honolulu, orlando, victoria
lgbt: >-
  amsterdam, berlin, madrid, san-francisco, gran-canaria, mykonos, barcelona, puerto-vallarta,
  sydney, toronto, bangkok, taipei, montreal, new-york, lisbon, malta, brighton, manchester, london,
  copenhagen, ibiza, miami, key-west, melbourne, mexico-city, buenos-aires, cape-town,
  rio-de-janeiro, tenerife, valencia, malaga, vancouver, reykjavik, stockholm, tel-aviv
backpacking: >-
  chiang-mai, hanoi, bangkok, siem-reap, luang-prabang, cusco, bali, pokhara, hoi-an,
  antigua-guatemala, medellin, la-paz, goa, ho-chi-minh-city, budapest, krakow, oaxaca, sarajevo,
  tbilisi, prague, tirana, krabi, el-nido, koh-samui, cebu, yogyakarta, kathmandu, kandy, penang,
  cairns, quito, arequipa
remoteWork: >-
  chiang-mai, lisbon, bali, medellin, mexico-city, tbilisi, da-nang, madeira, gran-canaria, bangkok,
  budapest, buenos-aires, tallinn, kuala-lumpur, cape-town
smallTowns: >-
  bruges, siena, york, bath, annecy, salzburg, kotor, heidelberg, hoi-an, luang-prabang,
  san-miguel-de-allende, antigua-guatemala, cinque-terre, chania, galway, avignon, lucerne,
  cambridge, oxford, coimbra, essaouira, brasov, santiago-de-compostela, nara, santa-fe, savannah,
  charleston, sedona, inverness, queenstown, ghent, ljubljana
portCities: >-
  naples, marseille, genoa, palermo, porto, hamburg, valparaiso, liverpool, thessaloniki, glasgow,
  catania, rotterdam, trieste, tangier, gdansk, bari, belfast, antwerp, busan
wonders: >-
  cusco, arusha, galapagos, luxor, petra, siem-reap, agra, grand-canyon, cairo, victoria-falls,
  tahiti, puerto-natales, kyoto, queenstown, reykjavik, cairns, puerto-iguazu, beijing, banff,
  cappadocia, male, rome
highAltitude: >-
  la-paz, cusco, quito, bogota, cuenca, san-pedro-de-atacama, thimphu, arequipa, addis-ababa,
  mexico-city, santa-fe, yellowstone, grand-canyon
fishing: >-
  anchorage, yellowstone, bariloche, inverness, queenstown, lofoten, key-west, los-cabos, banff,
  reykjavik, rotorua, hobart, victoria, ljubljana, galway
birds: >-
  la-fortuna, galapagos, quito, panama-city, nairobi, kota-kinabalu, port-of-spain, arusha, cairns,
  victoria-falls, antananarivo, reykjavik, lofoten, hobart, ushuaia, inverness, kandy
forests: >-
  banff, yosemite, rovaniemi, hobart, victoria, bariloche, inverness, madeira, brasov, rotorua,
  vancouver, seattle, portland, ljubljana, yellowstone, anchorage, sao-miguel, nara, heidelberg
nationalParks: >-
  yellowstone, yosemite, grand-canyon, banff, moab, puerto-natales, queenstown, hobart, anchorage,
  reykjavik, bariloche, windhoek, inverness, denver, sedona
villas: >-
  algarve, mallorca, siena, corfu, bari, chania, bali, avignon, paphos, koh-samui, lanzarote,
  phuket, malaga, ibiza, cagliari, rhodes, bodrum
cosiness: >-
  edinburgh, copenhagen, bruges, tallinn, york, quebec-city, salzburg, inverness, bath, galway,
  prague, vienna, bergen, stockholm, strasbourg, rovaniemi, banff, innsbruck, ghent, reykjavik
futuristic: >-
  tokyo, singapore, shanghai, seoul, hong-kong, shenzhen, dubai, osaka, taipei, kuala-lumpur, astana
science: >-
  london, washington, munich, chicago, new-york, valencia, san-francisco, singapore, houston,
  boston, tokyo, geneva, orlando, san-diego
indigenous: >-
  cusco, oaxaca, rotorua, antigua-guatemala, la-paz, ulaanbaatar, thimphu, chiang-rai, santa-fe,
  cairns, apia, arusha, kota-kinabalu, bishkek, nadi, tromso
fitness: >-
  lanzarote, mallorca, phuket, madeira, chamonix, tenerife, bali, annecy, queenstown, cape-town,
  vancouver, denver, innsbruck, algarve
