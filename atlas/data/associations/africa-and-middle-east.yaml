# Model-written: what each guide, or the region that it is the gateway to, brings to mind.
# Help me choose matches moods against these and shows them after "Think", so each is a noun phrase.
marrakesh: >-
  riads, courtyards, mint tea, snake charmers, brass lanterns, rugs, haggling, zellige tiles,
  hammams, the Majorelle Garden, Yves Saint Laurent, the Atlas, Toubkal, Berber villages, desert
  camps, pink walls, rooftop terraces, argan oil, saffron, cumin, the call to prayer, spice stalls,
  a maze of alleys, Berber tents, carpet sellers
fes: >-
  tanneries, a maze of alleys, donkeys, zellige tiles, leather, coppersmiths, madrasas, Islamic
  scholars, Chefchaouen, the blue city, Volubilis, Sufi music, craftsmen, dye pits, a blue town
essaouira: >-
  trade winds, blue boats, ramparts, seagulls, Gnaoua music, grilled sardines, goats in trees,
  Taghazout, surf camps, argan oil, hippies
tangier: Chefchaouen, the blue city, the Beat writers, the Strait of Gibraltar, spies, mint tea
casablanca: the Hassan II Mosque, Bogart, Rick's Café
rabat: a kasbah, storks, a calm medina
tunis: >-
  Carthage, Hannibal, Roman mosaics, El Jem, Roman Africa, legions, Sidi Bou Said, blue doors,
  harissa, jasmine, Star Wars sets, Tatooine, the Phoenicians, white walls
cairo: >-
  Giza, the Sphinx, King Tut, mummies, sarcophagi, papyrus, Egyptology, koshari, a thousand
  minarets, shisha, car horns, Coptic churches, Al-Azhar, ancient kings, tombs and treasure
luxor: >-
  the Valley of the Kings, Karnak, painted tombs, obelisks, Ramses, Howard Carter, Egyptology, Death
  on the Nile, Agatha Christie, dahabiyas, tombs and treasure, carved gods
aswan: Abu Simbel, Nubian villages, feluccas, Agatha Christie, Death on the Nile, Ramses
alexandria: the great library, Cleopatra, the corniche, faded grandeur, Cavafy, El Alamein
hurghada: >-
  the Red Sea, El Gouna, liveaboards, dive schools, dugongs, all-inclusive resorts, winter sun
sharm-el-sheikh: >-
  the Red Sea, Dahab, the Blue Hole, the Thistlegorm, wreck dives, Mount Sinai, dive schools, house
  reefs, winter sun
cape-town: >-
  Table Mountain, Robben Island, Mandela, the Winelands, Stellenbosch, pinotage, chenin, the Garden
  Route, shark cages, great whites, braais, fynbos, proteas, the Cape of Good Hope, a city beach,
  two oceans, beach penguins, a flat-topped mountain
johannesburg: >-
  Soweto, apartheid history, Mandela, Kruger, Pilanesberg, gold mines, the Cradle of Humankind,
  townships, the bush
durban: bunny chow, Zulu history, the Drakensberg, the sardine run, warm surf
arusha: >-
  the Serengeti, Ngorongoro, Kilimanjaro, the roof of Africa, acacia trees, tented camps,
  sundowners, jeeps, herds on the plains, river crossings, the bush, hyenas, khaki, long lenses,
  endless plains, lions, a million hooves, the great herds
nairobi: >-
  the Masai Mara, Amboseli, Giraffe Manor, orphaned elephants, Karen Blixen, the Rift Valley, acacia
  trees, tented camps, sundowners, jeeps, herds on the plains, river crossings, flamingos, distance
  runners, the bush, a million hooves, breakfast with giraffes
mombasa: Diani, dhows, the Swahili coast, Tsavo, Lamu
zanzibar: >-
  Stone Town, dhows, cloves, spice farms, carved doors, the Swahili coast, Freddie Mercury,
  sandbanks, seaweed farms
dar-es-salaam: fish markets, the Swahili coast, bongo flava
victoria-falls: >-
  the Zambezi, the Smoke that Thunders, spray and rainbows, Devil's Pool, Chobe, Hwange, the
  Okavango, Livingstone, sundowners, hippos, crocodiles, walking safaris, the bush, a pool on the
  edge of a waterfall
windhoek: >-
  red dunes, Deadvlei, Etosha, the Kalahari, roof tents, gravel roads, four-wheel drives,
  overlanding, ghost towns, shipwrecks, oryx, meerkats, waterholes, empty horizons, Mad Max, the
  Himba, dunes by the ocean, dead trees, desert meeting the ocean
kigali: >-
  a thousand hills, Dian Fossey, the Virungas, the genocide memorial, great apes, primates, spotless
  streets, gorillas in the mist
kampala: Bwindi, the source of the Nile, shoebills, great apes, primates
addis-ababa: Lalibela, rock churches, Ethio-jazz, the birthplace of coffee
accra: >-
  Cape Coast Castle, the Door of No Return, kente, fantasy coffins, drumming, the Ashanti,
  ancestors, chop bars, the Year of Return
dakar: >-
  Gorée, mbalax, sabar drums, thieboudienne, a pink lake, wrestlers, wax prints, pirogues,
  ancestors, koras
lagos: Nollywood, Fela Kuti, Yoruba culture
antananarivo: >-
  lemurs, baobabs, chameleons, vanilla, the tsingy, endemic species, animals found nowhere else,
  upside-down trees
maputo: peri-peri prawns, marrabenta, dhows, Bazaruto
mauritius: >-
  Le Morne, dodos, sugar cane, sega, lagoon resorts, kids' clubs, dholl puri, rum, catamarans
mahe: >-
  granite boulders, La Digue, Praslin, coco de mer, private islands, Creole cooking, barefoot
  luxury, empty beaches
dubai: >-
  the Burj Khalifa, the tallest building, mega malls, gold, bling, supercars, brunches, dune
  bashing, indoor skiing, the Palm
abu-dhabi: the Grand Mosque, Ferrari World, falcons, the Empty Quarter
doha: Islamic art, falcons, dhows, the inland sea
muscat: frankincense, wadis, forts, dates, dhows, the Wahiba Sands, nesting turtles, Sinbad
petra: >-
  the Treasury, a rose-red city, façades carved in rock, the Nabataeans, Wadi Rum, Lawrence of
  Arabia, Indiana Jones, The Martian, Bedouin camps, a narrow gorge, a city carved in stone,
  goat-hair tents, tea on the embers, red sand
amman: the Dead Sea, Jerash, mansaf, Roman theatres, legions
jerusalem: >-
  the Holy Land, the Western Wall, the footsteps of Jesus, Al-Aqsa, Bethlehem, the Dead Sea
tel-aviv: Bauhaus blocks, shakshuka, a city beach, Pride parades
mecca: the Hajj, Umrah, the Kaaba
jeddah: Umrah, coral houses, the Red Sea
riyadh: Diriyah, the Edge of the World, AlUla
