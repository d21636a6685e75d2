name: Lisbon
aka: [Lisboa, Lissabon, Lisbonne, Lisbona]
depth: full
country: PT
region: europe
timeZone: Europe/Lisbon
at: [38.7119, -9.1398]
categories: [city]
tagline: Hills, tiles and river light
expect: >-
  Lisbon climbs from the Tagus in tiled streets, with a terrace and a kiosk at the top of nearly every hill.
  The old centre is small, lunch is cheap, and the palaces of Sintra and the Atlantic beaches are a local train away.
  The slopes are steep and the polished cobbles slippery, so bring shoes that grip.
  Belém, the castle and tram 28 have long queues from Easter to October.
highlights:
  - Fado after dark in Alfama
  - Warm custard tarts beside the monastery in Belém
  - Sunset from a hilltop terrace in Graça
  - A wooden tram through streets barely wider than itself
  - A day among the palaces of Sintra
bestMonths: [4, 5, 6, 9, 10]
nights: [3, 5]
climate:
  highC: [15, 16, 19, 20, 22, 26, 28, 28, 27, 23, 18, 15]
  lowC: [8, 9, 11, 12, 14, 16, 18, 18, 17, 15, 12, 9]
  rainDays: [11, 10, 9, 9, 6, 3, 1, 1, 4, 9, 11, 11]
closingDays: Jan 1,Dec 25 off
transport:
  mode: metro
  kmh: 22
  accessMinutes: 13
  advice: >-
    Walk the centre, and take the metro north and east, tram 15E to Belém and the ferry to Cacilhas.
    Tap a bank card on the metro, or load a Navegante card for each person with zapping credit, which also pays for
    trams, buses, ferries and local trains. Do not count on the old funiculars or the Santa Justa Lift running.
    Taxis are cheap and save the worst climbs.
  links:
    - [Belém, Baixa, tram, 35]
    - [Belém, Chiado, tram, 40]
    - [Belém, Bairro Alto, tram, 45]
    - [Belém, Cais do Sodré, tram, 30]
    - [Belém, Alfama, tram, 50]
    - [Belém, Mouraria, tram, 45]
    - [Belém, Alcântara, tram, 20]
    - [Belém, Avenida da Liberdade, tram, 50]
    - [Belém, Graça, taxi, 30]
    - [Belém, Príncipe Real, taxi, 25]
    - [Belém, Estrela, taxi, 20]
    - [Belém, Avenidas Novas, taxi, 25]
    - [Belém, Parque das Nações, taxi, 35]
    - [Belém, Marvila, taxi, 30]
    - [Belém, Almada, taxi, 25]
    - [Alcântara, Baixa, tram, 30]
    - [Alcântara, Chiado, tram, 30]
    - [Alcântara, Bairro Alto, tram, 35]
    - [Alcântara, Cais do Sodré, tram, 20]
    - [Alcântara, Alfama, tram, 40]
    - [Alcântara, Mouraria, tram, 35]
    - [Alcântara, Graça, taxi, 25]
    - [Alcântara, Príncipe Real, taxi, 20]
    - [Alcântara, Estrela, taxi, 15]
    - [Alcântara, Avenida da Liberdade, taxi, 20]
    - [Alcântara, Avenidas Novas, taxi, 20]
    - [Alcântara, Parque das Nações, taxi, 30]
    - [Alcântara, Marvila, taxi, 25]
    - [Alcântara, Almada, taxi, 20]
    - [Almada, Cais do Sodré, ferry, 35]
    - [Almada, Baixa, ferry, 45]
    - [Almada, Chiado, ferry, 45]
    - [Almada, Bairro Alto, ferry, 50]
    - [Almada, Alfama, ferry, 55]
    - [Almada, Mouraria, ferry, 50]
    - [Almada, Graça, ferry, 65]
    - [Almada, Príncipe Real, ferry, 55]
    - [Almada, Avenida da Liberdade, ferry, 55]
    - [Almada, Estrela, ferry, 60]
    - [Almada, Avenidas Novas, ferry, 60]
    - [Almada, Parque das Nações, ferry, 75]
    - [Almada, Marvila, ferry, 65]
    - [Marvila, Baixa, bus, 30]
    - [Marvila, Alfama, bus, 25]
    - [Marvila, Cais do Sodré, bus, 30]
    - [Marvila, Chiado, bus, 35]
    - [Marvila, Mouraria, bus, 35]
    - [Marvila, Parque das Nações, bus, 25]
    - [Marvila, Graça, taxi, 15]
    - [Marvila, Bairro Alto, taxi, 25]
    - [Marvila, Príncipe Real, taxi, 25]
    - [Marvila, Avenida da Liberdade, taxi, 20]
    - [Marvila, Avenidas Novas, taxi, 20]
    - [Marvila, Estrela, taxi, 25]
    - [Estrela, Baixa, tram, 30]
    - [Estrela, Chiado, tram, 20]
    - [Estrela, Bairro Alto, tram, 20]
    - [Estrela, Cais do Sodré, tram, 25]
    - [Estrela, Alfama, tram, 40]
    - [Estrela, Graça, tram, 50]
    - [Estrela, Mouraria, taxi, 20]
    - [Estrela, Avenida da Liberdade, taxi, 15]
    - [Estrela, Avenidas Novas, taxi, 15]
    - [Estrela, Parque das Nações, taxi, 30]
    - [Estrela, Príncipe Real, walk, 15]
    - [Graça, Baixa, tram, 25]
    - [Graça, Chiado, tram, 30]
    - [Graça, Bairro Alto, tram, 35]
    - [Graça, Cais do Sodré, taxi, 20]
    - [Graça, Príncipe Real, taxi, 20]
    - [Graça, Avenida da Liberdade, taxi, 15]
    - [Graça, Avenidas Novas, taxi, 20]
    - [Graça, Parque das Nações, taxi, 25]
    - [Graça, Alfama, walk, 12]
    - [Graça, Mouraria, walk, 15]
    - [Alfama, Baixa, walk, 12]
    - [Alfama, Mouraria, walk, 15]
    - [Alfama, Chiado, walk, 18]
    - [Alfama, Bairro Alto, tram, 25]
    - [Alfama, Príncipe Real, taxi, 20]
    - [Alfama, Cais do Sodré, taxi, 15]
    - [Alfama, Parque das Nações, train, 35]
    - [Baixa, Chiado, walk, 7]
    - [Baixa, Bairro Alto, walk, 14]
    - [Baixa, Príncipe Real, walk, 20]
    - [Cais do Sodré, Chiado, walk, 10]
    - [Cais do Sodré, Bairro Alto, walk, 12]
    - [Cais do Sodré, Príncipe Real, bus, 20]
    - [Avenida da Liberdade, Príncipe Real, walk, 15]
    - [Avenida da Liberdade, Bairro Alto, walk, 15]
areas:
  - { name: Baixa, aka: [Baixa Pombalina, Downtown, Rossio], at: [38.7110, -9.1375], stay: true,
      about: "The flat grid rebuilt after the 1755 earthquake, with trams, trains and the metro at its edges." }
  - { name: Chiado, aka: [Carmo], at: [38.7106, -9.1420], stay: true,
      about: "Bookshops, theatres and old cafés on the first slope west of the Baixa." }
  - { name: Alfama, aka: [Castelo, Sé], at: [38.7118, -9.1305], stay: true,
      about: "The medieval tangle of stairs below the castle, lovely to wake up in and hard work with a suitcase." }
  - { name: Belém, aka: [Ajuda], at: [38.6970, -9.2050],
      about: "The riverside suburb from which the ships left for India, with the monuments that their pepper paid for." }
  - { name: Bairro Alto, aka: [Bica, Santa Catarina], at: [38.7125, -9.1450],
      about: A hilltop grid of narrow streets that sleeps by day and drinks outdoors by night. }
  - { name: Cais do Sodré, aka: [Santos, Ribeira], at: [38.7068, -9.1450],
      about: "The old sailors' quarter, now a food hall, late bars and the ferry pier." }
  - { name: Graça, aka: [São Vicente], at: [38.7172, -9.1300],
      about: "A lived-in hill behind the castle, with the highest terraces in the centre." }
  - { name: Mouraria, aka: [Martim Moniz, Intendente], at: [38.7165, -9.1355],
      about: "The quarter where fado began, home today to taverns and to cooks from Goa, China and Mozambique." }
  - { name: Príncipe Real, aka: [Rato, Amoreiras], at: [38.7170, -9.1490], stay: true,
      about: Mansions turned into shops and restaurants round a shady garden square. }
  - { name: Avenida da Liberdade, aka: [Avenida, Marquês de Pombal, Restauradores], at: [38.7205, -9.1455], stay: true,
      about: "A tree-lined boulevard of large hotels, on the blue metro line." }
  - { name: Estrela, aka: [Campo de Ourique, Lapa, Madragoa], at: [38.7135, -9.1605],
      about: "Quiet residential streets round a domed basilica, at the western end of tram 28." }
  - { name: Alcântara, aka: [Docas], at: [38.7030, -9.1770],
      about: "Docks and factories under the suspension bridge, reused as shops, museums and restaurants." }
  - { name: Avenidas Novas, aka: [Saldanha, São Sebastião, Sete Rios], at: [38.7370, -9.1540],
      about: "The twentieth-century city north of the centre, with the Gulbenkian and, further out, the zoo." }
  - { name: Parque das Nações, aka: [Park of the Nations, Expo, Oriente], at: [38.7660, -9.0960],
      about: "The flat, modern riverfront built for Expo 98, easy with a pushchair." }
  - { name: Marvila, aka: [Beato, Xabregas], at: [38.7350, -9.1070],
      about: "Convents and wine warehouses along the eastern shore, some now breweries and galleries." }
  - { name: Almada, aka: [Cacilhas, South Bank], at: [38.6850, -9.1560],
      about: "The far bank of the Tagus, ten minutes by ferry, for grilled fish and the view back." }
hubs:
  - { name: Lisbon Airport, aka: [Humberto Delgado Airport, Aeroporto de Lisboa, Aeroporto Humberto Delgado, Portela],
      is: airport, code: LIS, at: [38.7700, -9.1281], by: metro, minutes: 40,
      how: Take the red line from Terminal 1 and change at Alameda for the Baixa. Allow 15 minutes more for the shuttle to Terminal 2. }
  - { name: Santa Apolónia station, aka: [Lisboa Santa Apolónia, Santa Apolónia, Estação de Santa Apolónia, Santa Apolónia railway station],
      is: station, at: [38.7139, -9.1226], by: metro, minutes: 15,
      how: "The blue line reaches Baixa-Chiado in two stops, and Alfama is a short walk uphill." }
  - { name: Oriente station, aka: [Gare do Oriente, Lisboa Oriente, Estação do Oriente, Oriente],
      is: station, at: [38.7678, -9.0990], by: metro, minutes: 35,
      how: "Take the red line and change at Alameda. Trains for Porto, Évora and the Algarve all call here." }
  - { name: Rossio station, aka: [Estação do Rossio, Lisboa Rossio, Rossio railway station],
      is: station, at: [38.7144, -9.1409], by: walk, minutes: 10,
      how: "The terminus for Sintra is just off Rossio Square, with its platforms on the top floor." }
  - { name: Cais do Sodré station, aka: [Estação do Cais do Sodré, Cais do Sodré railway station],
      is: station, at: [38.7058, -9.1445], by: walk, minutes: 15,
      how: The terminus for Belém and Cascais is at the river end of the green metro line. }
  - { name: Entrecampos station, aka: [Lisboa Entrecampos, Entrecampos, Entrecampos railway station],
      is: station, at: [38.7447, -9.1484], by: metro, minutes: 25,
      how: Take the yellow line and change at Marquês de Pombal for the Baixa. }
  - { name: Sete Rios coach station, aka: [Terminal Rodoviário de Sete Rios, Sete Rios, Rede Expressos],
      is: coach, at: [38.7415, -9.1663], by: metro, minutes: 25,
      how: "Follow the signs to Jardim Zoológico on the blue line, which runs straight to the Baixa." }
  - { name: Oriente coach station, aka: [Terminal Rodoviário do Oriente, Oriente bus station],
      is: coach, at: [38.7675, -9.1010], by: metro, minutes: 35,
      how: "FlixBus and most international coaches stop behind the railway station, above the red line." }
  - { name: Lisbon Cruise Terminal, aka: [Terminal de Cruzeiros de Lisboa, Port of Lisbon, Jardim do Tabaco],
      is: port, at: [38.7107, -9.1255], by: walk, minutes: 20,
      how: "Walk west along the river to Praça do Comércio, or take the blue line from Santa Apolónia." }
dishes:
  - { name: pastéis de nata, for: snack, diets: [vegetarian], about: "Blistered custard tarts in flaky pastry, eaten warm with cinnamon." }
  - { name: bacalhau à Brás, for: meal, diets: [gluten-free], about: "Shredded salt cod bound with egg, onion and matchstick potatoes." }
  - { name: grilled sardines, for: meal, about: "Salted and charred whole, and only worth ordering fresh, from June to September." }
  - { name: a bifana, for: snack, about: "Thin pork simmered in garlic and white wine, in a roll with mustard." }
  - { name: amêijoas à Bulhão Pato, for: meal, about: "Clams opened in olive oil, garlic and coriander, with bread for the juices." }
  - { name: arroz de marisco, for: meal, diets: [gluten-free], about: "A soupy pot of rice and shellfish, usually made for two." }
  - { name: peixinhos da horta, for: snack, diets: [vegetarian], about: "Green beans fried in batter, an ancestor of tempura." }
  - { name: piri-piri chicken, for: meal, about: A small bird flattened over charcoal and brushed with chilli oil. }
  - { name: ginjinha, for: drink, diets: [vegetarian, vegan], about: "Sour-cherry liqueur, drunk standing up, with or without the fruit in the glass." }
  - { name: vinho verde, for: drink, about: "Light, sharp young wine from the north, good with shellfish." }
sights:
  - { name: Jerónimos Monastery, aka: [Mosteiro dos Jerónimos, Jerónimos, Hieronymites Monastery, Belém monastery],
      is: church, area: Belém, at: [38.6979, -9.2066], fame: 5, minutes: 105, tags: [architecture, history, religion], setting: mixed, price: 2,
      hours: "Tu-Su 09:30-17:30; May 1,Jun 13 off", best: morning, book: advised,
      why: A cloister carved with ropes and sea beasts,
      about: "The monastery that the spice trade built, with a two-storey Manueline cloister and the tomb of Vasco da Gama.",
      tip: "The cloister and the church have separate queues, both without shade, so buy online first." }
  - { name: São Jorge Castle, aka: [Castelo de São Jorge, St George's Castle, Castle of São Jorge, Lisbon Castle],
      is: castle, area: Alfama, at: [38.7139, -9.1335], fame: 5, minutes: 105, tags: [history, views], setting: outdoor, price: 2,
      hours: "09:00-21:00; Nov-Feb 09:00-18:00; May 1,Dec 24,Dec 31 off", best: morning, kids: great, effort: moderate, daylight: true, book: advised,
      why: Ramparts above the whole city,
      about: "A Moorish citadel with towers to climb, umbrella pines and wandering peacocks.",
      tip: "Bus 737 from Praça da Figueira saves the climb. The wall walks have low parapets, so hold small hands." }
  - { name: Alfama lanes, aka: [Alfama, Alfama district, Old town],
      is: quarter, area: Alfama, at: [38.7113, -9.1290], fame: 5, minutes: 75, tags: [local-life, history, architecture], setting: outdoor, price: 0,
      hours: "24/7", effort: moderate, daylight: true,
      why: The medieval maze the earthquake spared,
      about: "Stairways, tiled house fronts and washing lines tumbling from the castle to the river.",
      tip: Start at Portas do Sol and work downhill by way of São Miguel and Santo Estêvão. }
  - { name: Belém Tower, aka: [Torre de Belém, Tower of Belém, Tower of St Vincent],
      is: landmark, area: Belém, at: [38.6916, -9.2160], fame: 5, minutes: 60, tags: [history, architecture, views], setting: mixed, price: 2,
      hours: "Tu-Su 09:30-17:30; May 1,Jun 13 off", effort: moderate, book: advised,
      why: The carved fort that guarded the Tagus,
      about: "A gun tower of 1519 standing in the river, with Moorish sentry boxes and a stone rhinoceros.",
      tip: "Entry is limited and the rooms are bare. If it is full, the best of it is seen from the shore." }
  - { name: Tram 28, aka: [Eléctrico 28, Elétrico 28, Tram 28E, the 28, yellow tram],
      is: ride, area: Mouraria, at: [38.7152, -9.1360], fame: 5, minutes: 60, tags: [local-life, views], setting: mixed, price: 1,
      hours: "07:00-22:00", best: morning, kids: great, daylight: true, everyDay: true,
      why: A wooden tram through the tightest streets,
      about: A working route on which 1930s cars grind up from Martim Moniz through Graça and Alfama to Chiado.,
      tip: The queue at Martim Moniz can pass an hour by mid-morning. Pickpockets work the standing crowd. }
  - { name: Praça do Comércio, aka: [Commerce Square, Terreiro do Paço, Cais das Colunas],
      is: square, area: Baixa, at: [38.7076, -9.1365], fame: 5, minutes: 30, tags: [architecture, history], setting: outdoor, price: 0,
      hours: "24/7",
      why: The city's front door on the river,
      about: "Yellow arcades on the site of the royal palace lost in 1755, with marble steps running into the Tagus." }
  - { name: Miradouro da Senhora do Monte, aka: [Senhora do Monte viewpoint, Senhora do Monte, Our Lady of the Hill],
      is: viewpoint, area: Graça, at: [38.7192, -9.1327], fame: 4, minutes: 30, tags: [views], setting: outdoor, price: 0,
      hours: "24/7", best: sunset, effort: moderate,
      why: "Castle, bridge and river in one view",
      about: "The highest terrace of the old city, facing west under pines beside a small chapel.",
      tip: "Come by Rua da Graça, where tram 28 stops, rather than up the stairs from Martim Moniz." }
  - { name: Carmo Convent, aka: [Convento do Carmo, Carmo ruins, Igreja do Carmo, Carmo Archaeological Museum],
      is: ruins, area: Chiado, at: [38.7121, -9.1403], fame: 4, minutes: 45, tags: [history, architecture], setting: mixed, price: 1,
      hours: "Mo-Sa 10:00-18:00; May-Oct Mo-Sa 10:00-19:00; May 1 off",
      why: Gothic arches open to the sky since 1755,
      about: "A church left roofless by the earthquake, with royal tombs and two Peruvian mummies in its apse.",
      tip: The path along its right side leads to free terraces level with the Santa Justa Lift. }
  - { name: Santa Luzia and Portas do Sol, aka: [Miradouro de Santa Luzia, Miradouro das Portas do Sol, Portas do Sol, Santa Luzia viewpoint],
      is: viewpoint, area: Alfama, at: [38.7118, -9.1302], fame: 4, minutes: 25, tags: [views, architecture], setting: outdoor, price: 0,
      hours: "24/7", best: morning, daylight: true,
      why: Alfama's roofs falling to the river,
      about: "Two east-facing terraces a minute apart, one with a tiled pergola under bougainvillea.",
      tip: An archway down the steps at Portas do Sol tells the city's history as a comic strip. }
  - { name: Lisbon Cathedral, aka: [Sé de Lisboa, the Sé, Santa Maria Maior],
      is: church, area: Alfama, at: [38.7099, -9.1330], fame: 4, minutes: 40, tags: [religion, history, architecture], setting: indoor, price: 1,
      hours: "Mo-Sa 10:00-18:00; Jun-Oct Mo,Tu,Th,Fr 09:30-19:00",
      why: "A fortress of a church, begun in 1147",
      about: "The city's oldest church, with battlemented towers, a treasury and a choir loft beside the rose window." }
  - { name: Monument to the Discoveries, aka: [Padrão dos Descobrimentos, Monument of the Discoveries, Discoveries Monument],
      is: landmark, area: Belém, at: [38.6936, -9.2057], fame: 4, minutes: 40, tags: [history, views], setting: mixed, price: 2,
      hours: "10:00-19:00; Oct-Feb 10:00-18:00; May 1,Dec 24,Dec 31 off",
      why: A stone prow with a rooftop lookout,
      about: "A 52-metre monument of 1960 on which Henry the Navigator leads pilots, map-makers and poets towards the sea.",
      tip: The outside and the marble world map are free; the ticket is for the lift to the top. }
  - { name: Chiado streets, aka: [Chiado, Rua Garrett, Livraria Bertrand, Bertrand bookshop],
      is: quarter, area: Chiado, at: [38.7107, -9.1413], fame: 4, minutes: 60, tags: [shopping, history, local-life], setting: outdoor, price: 0,
      hours: "09:00-22:00", best: afternoon, everyDay: true,
      why: Old shopfronts and a bookshop from 1732,
      about: "The writers' quarter, with Bertrand's vaulted bookshop, a glove shop the size of a wardrobe and Pessoa in bronze." }
  - { name: Lisbon Oceanarium, aka: [Oceanário de Lisboa, Oceanário, Lisbon aquarium, the aquarium],
      is: aquarium, area: Parque das Nações, at: [38.7635, -9.0937], fame: 4, minutes: 135, tags: [animals, science, nature], setting: indoor, price: 3,
      hours: "10:00-20:00; Dec 24,Dec 31 10:00-19:00; Dec 25,Jan 1 12:00-18:00", kids: great, book: advised, everyDay: true,
      why: "Sharks, rays and sea otters",
      about: "Four ocean habitats arranged round one five-million-litre tank, which you circle on two levels.",
      tip: "School parties fill weekday mornings; it is calmer after 15:00." }
  - { name: Calouste Gulbenkian Museum, aka: [Museu Calouste Gulbenkian, the Gulbenkian, Gulbenkian Museum],
      is: museum, area: Avenidas Novas, at: [38.7377, -9.1535], fame: 4, minutes: 120, tags: [art, history], setting: indoor, price: 2,
      hours: "We-Mo 10:00-18:00; May 1,Dec 24 off",
      why: From Egyptian gold to Lalique jewels,
      about: "One oil magnate's collection of Persian carpets, İznik tiles, Rembrandts and Art Nouveau, in a low 1960s building.",
      tip: "Save some attention for the Lalique room, which comes last." }
  - { name: Fado in Alfama, aka: [Fado, Fado show, Fado house, Parreirinha de Alfama],
      is: show, area: Alfama, at: [38.7115, -9.1275], fame: 4, minutes: 105, tags: [music, local-life, nightlife], setting: indoor, price: 3,
      hours: "20:00-00:30", best: evening, kids: dull, book: advised,
      why: "One voice, two guitars and a hushed room",
      about: "Small houses round Largo do Chafariz de Dentro and Rua dos Remédios, where singers take turns in short sets.",
      tip: "Early tables go to diners, so ask for a late one with drinks only. Nobody talks during a song." }
  - { name: Rossio and Rua Augusta, aka: [Rossio, Rossio Square, Praça Dom Pedro IV, Rua Augusta, Baixa],
      is: quarter, area: Baixa, at: [38.7133, -9.1390], fame: 4, minutes: 45, tags: [architecture, local-life, shopping], setting: outdoor, price: 0,
      hours: "24/7",
      why: Wave-patterned paving and old grocers,
      about: "The main square, with its fountains and hatters, and the pedestrian street that runs from it to the river.",
      tip: "Look round the corner for the horseshoe doors of Rossio station, and eat elsewhere than Rua Augusta." }
  - { name: LX Factory, aka: [LxFactory, Ler Devagar],
      is: quarter, area: Alcântara, at: [38.7033, -9.1788], fame: 4, minutes: 80, tags: [shopping, art, food], setting: mixed, price: 0,
      hours: "10:30-22:00", best: afternoon,
      why: Murals and makers under the bridge,
      about: "A textile works of 1846 filled with studios, cafés and Ler Devagar, a bookshop built round a printing press.",
      tip: On Sundays a craft and vintage market lines the main street. }
  - { name: Time Out Market, aka: [Mercado da Ribeira, Ribeira Market, Time Out Market Lisboa],
      is: market, area: Cais do Sodré, at: [38.7070, -9.1459], fame: 3, minutes: 50, tags: [food, local-life], setting: indoor, price: 0,
      hours: "10:00-24:00",
      why: Well-known chefs' stalls under an iron roof,
      about: "A market hall of 1882, half of it a food court with shared tables and half still selling fish and fruit.",
      tip: "The produce side packs up by 14:00. Seats are scarce at usual mealtimes." }
  - { name: Miradouro de São Pedro de Alcântara, aka: [São Pedro de Alcântara viewpoint, Jardim de São Pedro de Alcântara],
      is: viewpoint, area: Bairro Alto, at: [38.7153, -9.1442], fame: 3, minutes: 25, tags: [views], setting: outdoor, price: 0,
      hours: "24/7", best: sunset,
      why: The classic view across to the castle,
      about: "A two-level garden terrace with a fountain, a kiosk and a tiled panel that names the skyline." }
  - { name: São Roque Church, aka: [Igreja de São Roque, Church of St Roch, São Roque],
      is: church, area: Bairro Alto, at: [38.7136, -9.1435], fame: 3, minutes: 35, tags: [religion, art], setting: indoor, price: 1,
      hours: "Tu-Sa 10:00-18:00; Mo,Su 13:30-18:00", kids: dull,
      why: "Plain outside, gold and lapis within",
      about: "A Jesuit church whose chapel of St John was built in Rome, blessed by the pope and shipped here in pieces." }
  - { name: Santa Justa Lift, aka: [Elevador de Santa Justa, Carmo Lift, Santa Justa Elevator],
      is: landmark, area: Baixa, at: [38.7121, -9.1394], fame: 3, minutes: 15, tags: [architecture], setting: outdoor, price: 0,
      hours: "24/7",
      why: A neo-Gothic iron tower from 1902,
      about: "A 45-metre street lift, built to join the Baixa to Largo do Carmo.",
      tip: "See it from the street, since the lift is often out of service. Rua do Carmo and Calçada do Sacramento make the same climb." }
  - { name: Rua Augusta Arch, aka: [Arco da Rua Augusta],
      is: viewpoint, area: Baixa, at: [38.7084, -9.1368], fame: 3, minutes: 25, tags: [views, architecture], setting: mixed, price: 1,
      hours: "10:00-19:00",
      why: The Baixa's grid from among the statues,
      about: A triumphal arch with a lift and two tight spiral stairs to its roof. }
  - { name: Tagus river cruise, aka: [Sunset cruise, Boat trip, Tagus cruise, River cruise],
      is: boat, area: Baixa, at: [38.7068, -9.1333], fame: 3, minutes: 105, tags: [views], setting: outdoor, price: 3,
      hours: "10:30-21:00; Nov-Mar 11:00-18:00", best: sunset, kids: great, daylight: true, book: advised,
      why: The seven hills as sailors first saw them,
      about: Boats leave the Sul e Sueste pier and run under the suspension bridge towards Belém Tower.,
      tip: Sailing times vary by operator and season. It is much cooler on the water. }
  - { name: Monastery of São Vicente de Fora, aka: [Mosteiro de São Vicente de Fora, São Vicente de Fora, Igreja de São Vicente de Fora],
      is: church, area: Graça, at: [38.7147, -9.1277], fame: 3, minutes: 60, tags: [history, art, religion, views], setting: mixed, price: 1,
      hours: "10:00-18:00",
      why: Blue-tiled cloisters and an empty roof,
      about: "A white monastery with La Fontaine's fables in tiles, the tombs of the Braganza kings and a roof to walk on." }
  - { name: Bairro Alto bars, aka: [Bairro Alto, Bairro Alto nightlife, Rua da Atalaia],
      is: nightlife, area: Bairro Alto, at: [38.7125, -9.1448], fame: 3, minutes: 90, tags: [nightlife, local-life], setting: mixed, price: 1,
      hours: "20:00-02:00", best: evening, kids: no,
      why: "Tiny bars, with the party in the street",
      about: "Dozens of one-room bars along Rua da Atalaia and Rua do Diário de Notícias, whose customers drink outside.",
      tip: "Little happens before 22:00." }
  - { name: MAAT, aka: ["Museum of Art, Architecture and Technology", "Museu de Arte, Arquitetura e Tecnologia", Tejo Power Station],
      is: gallery, area: Belém, at: [38.6958, -9.1945], fame: 3, minutes: 90, tags: [art, architecture, science], setting: indoor, price: 2,
      hours: "We-Mo 10:00-19:00; May 1,Dec 24,Dec 31 off", best: afternoon,
      why: New art beside a walk-in power station,
      about: "A white-tiled wave of a gallery, next to a brick power station that has kept its boilers.",
      tip: "The roof is free to walk on, and children prefer the boiler hall to the art." }
  - { name: Miradouro da Graça, aka: [Graça viewpoint, Miradouro Sophia de Mello Breyner Andresen],
      is: viewpoint, area: Graça, at: [38.7164, -9.1315], fame: 3, minutes: 30, tags: [views, local-life], setting: outdoor, price: 0,
      hours: "24/7", best: sunset, effort: moderate,
      why: "A kiosk under pines, level with the castle",
      about: "The terrace in front of Graça's church, looking over Mouraria to the bridge." }
  - { name: National Coach Museum, aka: [Museu Nacional dos Coches, Coach Museum],
      is: museum, area: Belém, at: [38.6968, -9.1985], fame: 3, minutes: 60, tags: [history, art], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-18:00; May 1,Jun 13 off", kids: great,
      why: Gilded carriages of kings and popes,
      about: "Four centuries of royal coaches, among them three built to dazzle Pope Clement XI in 1716." }
  - { name: Cristo Rei, aka: [Sanctuary of Christ the King, Santuário de Cristo Rei, Christ the King],
      is: viewpoint, area: Almada, at: [38.6786, -9.1713], fame: 3, minutes: 70, tags: [views, religion], setting: outdoor, price: 1,
      hours: "10:00-18:00; Apr-Sep 10:00-19:00", best: afternoon, daylight: true,
      why: All Lisbon from above the red bridge,
      about: "A figure of Christ on an 82-metre pedestal, with a lift to the platform at its feet.",
      tip: From the ferry at Cacilhas take bus 3001 or a taxi. The clifftop terrace is free. }
  - { name: Príncipe Real garden and shops, aka: [Príncipe Real, Jardim do Príncipe Real, Embaixada],
      is: quarter, area: Príncipe Real, at: [38.7165, -9.1486], fame: 3, minutes: 60, tags: [shopping, local-life, architecture], setting: mixed, price: 0,
      hours: "11:00-20:00", best: afternoon,
      why: Portuguese design in a Moorish mansion,
      about: "A square shaded by one enormous cedar, facing the Embaixada arcade and a street of antique dealers.",
      tip: An organic market sets up in the garden on Saturday mornings. }
  - { name: National Pantheon, aka: [Panteão Nacional, Church of Santa Engrácia, Santa Engrácia],
      is: landmark, area: Graça, at: [38.7150, -9.1247], fame: 3, minutes: 40, tags: [history, architecture, views], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-17:00; Apr-Sep Tu-Su 10:00-18:00; May 1,Jun 13 off", effort: moderate,
      why: A marble dome with a river terrace,
      about: A baroque church that took 284 years to finish and now holds the tombs of Amália Rodrigues and Eusébio. }
  - { name: Feira da Ladra, aka: [Thieves' Market, Flea market, Campo de Santa Clara],
      is: market, area: Graça, at: [38.7156, -9.1255], fame: 3, minutes: 60, tags: [shopping, local-life], setting: outdoor, price: 0,
      hours: "Tu,Sa 09:00-17:00", best: morning,
      why: The city's centuries-old flea market,
      about: "Stalls and blankets of records, crockery and army surplus spread behind São Vicente.",
      tip: "Leave the antique tiles, many of which were prised off buildings." }
  - { name: Estrela Garden, aka: [Jardim da Estrela, Jardim Guerra Junqueiro],
      is: garden, area: Estrela, at: [38.7147, -9.1593], fame: 3, minutes: 45, tags: [nature, local-life], setting: outdoor, price: 0,
      hours: "07:00-24:00", kids: great,
      why: "Ducks, a bandstand and deep shade",
      about: "A nineteenth-century park with giant fig trees, a good playground and a café by the pond." }
  - { name: Mouraria lanes, aka: [Mouraria, Moorish quarter, Rua do Capelão],
      is: quarter, area: Mouraria, at: [38.7157, -9.1347], fame: 3, minutes: 50, tags: [local-life, history, music], setting: outdoor, price: 0,
      hours: "24/7", effort: moderate, daylight: true,
      why: "Where fado began, without Alfama's crowds",
      about: "Steep alleys with portraits of singers and neighbours on the walls, from Rua do Capelão to the São Cristóvão steps." }
  - { name: Bica and Santa Catarina, aka: [Miradouro de Santa Catarina, Elevador da Bica, Ascensor da Bica, Bica Funicular, Adamastor],
      is: viewpoint, area: Bairro Alto, at: [38.7097, -9.1470], fame: 3, minutes: 35, tags: [views, local-life], setting: outdoor, price: 0,
      hours: "07:30-23:30", best: sunset, effort: moderate, everyDay: true,
      why: The steepest street and a harbour terrace,
      about: "The funicular's street drops towards the river, a block from a terrace where buskers play under a stone sea giant." }
  - { name: Ajuda Palace, aka: [Palácio Nacional da Ajuda, Palace of Ajuda, Ajuda National Palace],
      is: palace, area: Belém, at: [38.7076, -9.1982], fame: 3, minutes: 80, tags: [history, art, architecture], setting: indoor, price: 2,
      hours: "Th-Tu 10:00-18:00; May 1,Jun 13 off",
      why: Royal rooms left as they were in 1910,
      about: "The half-built home of the last kings, with silk walls, a throne room and a banqueting table still used by the state.",
      tip: "It is a long pull up from the river, so take bus 729 or a taxi." }
  - { name: Pink Street, aka: [Rua Nova do Carvalho, Rua Cor de Rosa, Pensão Amor],
      is: nightlife, area: Cais do Sodré, at: [38.7073, -9.1438], fame: 3, minutes: 75, tags: [nightlife], setting: mixed, price: 2,
      hours: "19:00-03:00", best: evening, kids: no,
      why: Cocktails in the old red-light street,
      about: "A short, loud strip of bars painted pink underfoot, the best of them a former brothel called Pensão Amor." }
  - { name: Lisbon Zoo, aka: [Jardim Zoológico de Lisboa, Jardim Zoológico, the zoo],
      is: zoo, area: Avenidas Novas, at: [38.7432, -9.1692], fame: 2, minutes: 210, tags: [animals, nature], setting: outdoor, price: 3,
      hours: "10:00-18:00; Mar 21-Sep 20 10:00-20:00", kids: great, everyDay: true, best: morning,
      why: "Okapis, koalas and tigers in old gardens",
      about: "A large, shady zoo founded in 1884, a few steps from the blue metro line." }
  - { name: Pavilion of Knowledge, aka: [Pavilhão do Conhecimento, Ciência Viva, Science museum],
      is: museum, area: Parque das Nações, at: [38.7623, -9.0956], fame: 2, minutes: 120, tags: [science], setting: indoor, price: 2,
      hours: "Tu-Fr 10:00-18:00; Sa,Su 10:00-19:00; Dec 24,Dec 31 off", kids: great,
      why: "Science that children push, pull and ride",
      about: "A hands-on science centre next to the Oceanarium, labelled in English, with a building site for under-sevens." }
  - { name: MAC/CCB, aka: [Museum of Contemporary Art, Berardo Collection Museum, Centro Cultural de Belém, Berardo],
      is: gallery, area: Belém, at: [38.6955, -9.2090], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-18:30", kids: dull,
      why: "Picasso to Warhol, movement by movement",
      about: "The Berardo collection of twentieth-century art, hung in order in Belém's limestone cultural centre." }
  - { name: Estrela Basilica, aka: [Basílica da Estrela],
      is: church, area: Estrela, at: [38.7131, -9.1606], fame: 2, minutes: 35, tags: [religion, architecture, views], setting: indoor, price: 0,
      hours: "10:00-13:00,15:00-18:30",
      why: A queen's vow in pink and grey marble,
      about: "The domed church that Maria I promised in return for a son, with a crib of 500 cork and clay figures.",
      tip: A few euros and 114 steps take you onto the roof and inside the dome. }
  - { name: Fronteira Palace, aka: [Palácio dos Marqueses de Fronteira, Palace of the Marquises of Fronteira, Palácio Fronteira],
      is: palace, area: Avenidas Novas, at: [38.7402, -9.1803], fame: 2, minutes: 90, tags: [art, architecture, nature], setting: mixed, price: 2,
      hours: "Mo-Fr 10:00-17:00; Sa 10:00-13:00", best: morning, book: advised, daylight: true,
      why: Tiled knights and monkeys in a box garden,
      about: "A hunting lodge of the 1670s, still lived in, whose terraces and pools are lined with their first tiles.",
      tip: "The house is seen only on morning tours. It is a 15-minute walk from the metro, so a taxi is easier." }
  - { name: Gulbenkian Garden, aka: [Jardim Gulbenkian, Jardim da Fundação Calouste Gulbenkian],
      is: garden, area: Avenidas Novas, at: [38.7366, -9.1540], fame: 2, minutes: 35, tags: [nature, architecture], setting: outdoor, price: 0,
      hours: "08:00-19:30",
      why: "Bamboo, streams and terrapins",
      about: A modernist garden in which concrete paths wind through thickets to a lake and an open-air theatre. }
  - { name: Gulbenkian Modern Art Centre, aka: [Centro de Arte Moderna, CAM],
      is: gallery, area: Avenidas Novas, at: [38.7355, -9.1541], fame: 2, minutes: 70, tags: [art, architecture], setting: indoor, price: 2,
      hours: "We-Mo 10:00-18:00; Sa 10:00-21:00; May 1,Dec 24 off", kids: dull,
      why: Portuguese moderns under Kuma's canopy,
      about: "Changing displays from a collection rich in Paula Rego and Amadeo de Souza-Cardoso, behind a sweeping tiled roof." }
  - { name: Estufa Fria, aka: [Cold Greenhouse, Estufa Fria de Lisboa],
      is: garden, area: Avenida da Liberdade, at: [38.7290, -9.1555], fame: 2, minutes: 50, tags: [nature], setting: mixed, price: 1,
      hours: "Tu-Su 09:00-17:00; Apr-Oct Tu-Su 10:00-19:00; May 1 off", kids: great,
      why: Tree ferns and grottoes in an old quarry,
      about: "A slatted roof shades ponds, stepping stones and camellias in a corner of Eduardo VII Park." }
  - { name: Eduardo VII Park, aka: [Parque Eduardo VII, Edward VII Park],
      is: park, area: Avenida da Liberdade, at: [38.7295, -9.1538], fame: 2, minutes: 35, tags: [nature, views], setting: outdoor, price: 0,
      hours: "24/7",
      why: Box hedges pointing down to the river,
      about: A long formal slope whose top terrace looks down the Avenida to the Tagus.,
      tip: Start from São Sebastião metro and walk it downhill. }
  - { name: Avenida da Liberdade, aka: [Liberty Avenue, the Avenida],
      is: quarter, area: Avenida da Liberdade, at: [38.7200, -9.1453], fame: 2, minutes: 45, tags: [shopping, architecture], setting: outdoor, price: 0,
      hours: "10:00-20:00", everyDay: true,
      why: Mosaic pavements under plane trees,
      about: A kilometre of boulevard with fashion houses at the sides and café kiosks down the middle. }
  - { name: Fado Museum, aka: [Museu do Fado],
      is: museum, area: Alfama, at: [38.7111, -9.1276], fame: 2, minutes: 55, tags: [music, history], setting: indoor, price: 1,
      hours: "Tu-Su 10:00-18:00; May 1,Dec 24,Dec 31 off", kids: dull,
      why: Armchairs for listening to the great voices,
      about: "Guitars, posters and recordings trace the song from the taverns through censorship to the concert hall." }
  - { name: São Domingos Church, aka: [Igreja de São Domingos, Church of St Dominic],
      is: church, area: Baixa, at: [38.7147, -9.1385], fame: 2, minutes: 20, tags: [religion, history], setting: indoor, price: 0,
      hours: "07:30-19:00",
      why: A nave left scorched by the fire of 1959,
      about: "Once the church of royal weddings and the Inquisition, reopened with its cracked and blackened pillars unrepaired." }
  - { name: Campo de Ourique Market, aka: [Mercado de Campo de Ourique, Campo de Ourique],
      is: market, area: Estrela, at: [38.7160, -9.1670], fame: 2, minutes: 50, tags: [food, local-life], setting: indoor, price: 0,
      hours: "10:00-23:00",
      why: A food hall that the neighbours use,
      about: "A 1934 market near the end of tram 28, with fruit and fish stalls round counters for oysters, ham and wine." }
  - { name: Lisbon Botanical Garden, aka: [Jardim Botânico de Lisboa, Jardim Botânico da Universidade de Lisboa],
      is: garden, area: Príncipe Real, at: [38.7183, -9.1495], fame: 2, minutes: 50, tags: [nature, science], setting: outdoor, price: 1,
      hours: "10:00-17:00; Apr-Sep 10:00-20:00", effort: moderate,
      why: Palms and cycads on a hidden slope,
      about: "The university's slightly overgrown garden of 1878, planted with trees from across the former empire." }
  - { name: Tropical Botanical Garden, aka: [Jardim Botânico Tropical, Jardim do Ultramar],
      is: garden, area: Belém, at: [38.6988, -9.2038], fame: 2, minutes: 45, tags: [nature, history], setting: outdoor, price: 1,
      hours: "10:00-17:00; Apr-Sep 10:00-20:00",
      why: Peacocks and palms away from the queues,
      about: "Seven hectares of African and Asian trees beside the monastery, with a Macau garden left from the 1940 exhibition." }
  - { name: Maritime Museum, aka: [Museu de Marinha, Navy Museum],
      is: museum, area: Belém, at: [38.6971, -9.2082], fame: 2, minutes: 75, tags: [history, science], setting: indoor, price: 1,
      hours: "10:00-17:00; May-Sep 10:00-18:00; May 1 off", kids: great,
      why: Model caravels and full-size royal barges,
      about: "Ships, globes and astrolabes in the monastery's west wing, and the seaplane that finished the first South Atlantic flight." }
  - { name: Quake, aka: [Lisbon Earthquake Museum, Quake Museum, Museu do Terramoto],
      is: museum, area: Belém, at: [38.6969, -9.1969], fame: 2, minutes: 100, tags: [history, science], setting: indoor, price: 3,
      hours: "10:00-18:00", book: advised,
      why: "The 1755 earthquake, on a shaking pew",
      about: A timed walk through rebuilt streets and simulators that explains the day on which the city was destroyed.,
      tip: Children under six are not admitted. }
  - { name: Parque das Nações cable car, aka: [Telecabine Lisboa, Teleférico, Cable car],
      is: ride, area: Parque das Nações, at: [38.7621, -9.0922], fame: 2, minutes: 30, tags: [views], setting: mixed, price: 1,
      hours: "11:00-18:00; Jun-Sep 10 10:30-20:00", kids: great, daylight: true,
      why: A glide above the river's edge,
      about: Gondolas run for just over a kilometre from the Oceanarium to the Vasco da Gama Tower. }
  - { name: Museum of the Orient, aka: [Museu do Oriente, Orient Museum],
      is: museum, area: Alcântara, at: [38.7031, -9.1709], fame: 2, minutes: 80, tags: [art, history], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-18:00; Fr 10:00-20:00", kids: dull,
      why: What Portugal brought home from Asia,
      about: "Namban screens, Goan ivories and shadow puppets in a former salt-cod warehouse." }
  - { name: Chiado Museum of Contemporary Art, aka: [Museu do Chiado, MNAC, Chiado Museum, National Museum of Contemporary Art of Chiado],
      is: gallery, area: Chiado, at: [38.7087, -9.1411], fame: 2, minutes: 55, tags: [art], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-18:00; May 1,Jun 13 off", kids: dull,
      why: Portuguese painting from 1850 on,
      about: "A small national collection in a convent that became a biscuit factory, with a sculpture terrace." }
  - { name: MUDE Design Museum, aka: [MUDE, Museu do Design, Museu do Design e da Moda],
      is: museum, area: Baixa, at: [38.7091, -9.1370], fame: 2, minutes: 65, tags: [art, architecture], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-18:00", kids: dull,
      why: Chairs and couture in a stripped-out bank,
      about: "A century of furniture, graphics and fashion on the bare concrete floors of a colonial bank's headquarters." }
  - { name: Aljube Museum, aka: [Museu do Aljube, Museum of Resistance and Freedom],
      is: museum, area: Alfama, at: [38.7103, -9.1325], fame: 2, minutes: 65, tags: [history], setting: indoor, price: 1,
      hours: "Tu-Su 10:00-18:00; May 1 off", kids: dull,
      why: "The dictatorship, told in its own prison",
      about: "Isolation cells, secret presses and the Carnation Revolution, in the jail of Salazar's political police." }
  - { name: Roman Theatre Museum, aka: [Museu do Teatro Romano, Teatro Romano de Lisboa],
      is: museum, area: Alfama, at: [38.7105, -9.1322], fame: 1, minutes: 35, tags: [history], setting: mixed, price: 1,
      hours: "Tu-Su 10:00-18:00; May 1 off",
      why: Roman Olisipo under an Alfama street,
      about: "The remains of a first-century theatre, which came to light during rebuilding after the earthquake." }
  - { name: Money Museum, aka: [Museu do Dinheiro],
      is: museum, area: Baixa, at: [38.7087, -9.1390], fame: 1, minutes: 55, tags: [history, science], setting: indoor, price: 0,
      hours: "We-Su 10:00-18:00; May 1 off", kids: great,
      why: Touch a gold bar in a former church,
      about: "The central bank's hands-on museum, with a stretch of medieval city wall in the crypt." }
  - { name: Puppet Museum, aka: [Museu da Marioneta],
      is: museum, area: Estrela, at: [38.7080, -9.1558], fame: 1, minutes: 50, tags: [art, history], setting: indoor, price: 1,
      hours: "Tu-Su 10:00-18:00; May 1,Dec 24,Dec 31 off", kids: great,
      why: Shadow puppets and stop-motion sets,
      about: "Marionettes and masks from Portugal and South-East Asia, round the cloister of a convent in Madragoa." }
  - { name: Hippotrip, aka: [Amphibious bus, Hippo Trip],
      is: ride, area: Alcântara, at: [38.6997, -9.1770], fame: 1, minutes: 105, tags: [adventure, views], setting: mixed, price: 3,
      hours: "10:00-18:00; Oct-Mar 10:00-16:00", kids: great, book: advised, daylight: true,
      why: A bus that drives into the Tagus,
      about: "A noisy amphibious tour from Santo Amaro dock, through the centre by road and past Belém by water.",
      tip: Children must be at least two. }
  - { name: Estádio da Luz, aka: [Benfica stadium, Stadium of Light, Benfica Museum],
      is: stadium, area: Avenidas Novas, at: [38.7527, -9.1847], fame: 2, minutes: 105, tags: [sport], setting: mixed, price: 2,
      hours: "10:00-18:00", kids: great,
      why: "Benfica's dugout, trophies and eagles",
      about: "A tour of Portugal's largest football ground, with a museum that gives Eusébio pride of place.",
      tip: Tours stop on match days. The nearest metro is Colégio Militar/Luz. }
  - { name: Mãe d'Água Reservoir, aka: [Reservatório da Mãe d'Água das Amoreiras, Mãe d'Água, Water Museum],
      is: landmark, area: Príncipe Real, at: [38.7213, -9.1557], fame: 1, minutes: 35, tags: [architecture, history], setting: indoor, price: 1,
      hours: "Tu-Su 10:00-13:30", best: morning,
      why: A vaulted cistern at the aqueduct's end,
      about: An eighteenth-century hall where water trickles down a mossy cascade into a pool seven metres deep.,
      tip: Light shows with their own ticket often take over the hall in the afternoon. }
  - { name: Amália Rodrigues House, aka: [Casa-Museu Amália Rodrigues],
      is: museum, area: Príncipe Real, at: [38.7152, -9.1543], fame: 1, minutes: 45, tags: [music, history], setting: indoor, price: 1,
      hours: "Tu-Su 10:00-18:00; May 1 off", kids: dull,
      why: "The fado queen's home, as she left it",
      about: "A guided visit to the gowns, guitars and dining room of the house where the singer lived for over forty years." }
  - { name: Cacilhas and its frigate, aka: [Cacilhas, Dom Fernando II e Glória, Fragata D. Fernando II e Glória],
      is: museum, area: Almada, at: [38.6862, -9.1465], fame: 2, minutes: 60, tags: [history, views], setting: mixed, price: 1,
      hours: "Tu-Su 10:00-17:00; May 1 off", kids: great,
      why: Board the navy's last sailing frigate,
      about: "A warship of 1843 from the India run, with hammocks and gun decks, in a dry dock beside the ferry pier." }
  - { name: A Vida Portuguesa, aka: [Largo do Intendente, Intendente],
      is: shop, area: Mouraria, at: [38.7213, -9.1350], fame: 2, minutes: 30, tags: [shopping, local-life], setting: indoor, price: 0,
      hours: "Mo-Sa 10:30-19:30; Su 11:00-19:00",
      why: "Soaps, tins and blankets worth taking home",
      about: "Old Portuguese brands in their first packaging, sold in a warehouse of the Viúva Lamego tile factory." }
  - { name: Fado at Tasca do Chico, aka: [A Tasca do Chico, Tasca do Chico, Fado vadio],
      is: show, area: Bairro Alto, at: [38.7117, -9.1442], fame: 3, minutes: 75, tags: [music, nightlife, local-life], setting: indoor, price: 2,
      hours: "19:00-01:30", best: evening, kids: dull,
      why: Fado for the price of a jug of wine,
      about: "A cramped tavern hung with football scarves, where amateurs and the odd star sing three songs each.",
      tip: "Expect to queue at the door, and bring cash." }
  - { name: Pavilhão Chinês, aka: [Chinese Pavilion],
      is: nightlife, area: Príncipe Real, at: [38.7157, -9.1461], fame: 2, minutes: 60, tags: [nightlife], setting: indoor, price: 2,
      hours: "Mo-Sa 18:00-02:00; Su 21:00-02:00", best: evening, kids: no,
      why: Cocktails among thousands of toy soldiers,
      about: "A former grocery whose five rooms are lined with one man's helmets, model planes and mugs, with pool tables at the back.",
      tip: Ring the bell at the red door. }
  - { name: Foxtrot, aka: [Foxtrot bar],
      is: nightlife, area: Príncipe Real, at: [38.7143, -9.1519], fame: 1, minutes: 70, tags: [nightlife], setting: indoor, price: 2,
      hours: "18:00-02:00", best: evening, kids: no,
      why: An Art Nouveau den with a fireplace,
      about: "A dim cocktail bar of 1978 behind a doorbell near Praça das Flores, with a small courtyard." }
  - { name: Marvila taprooms, aka: [Lisbon Beer District, Dois Corvos, Marvila breweries],
      is: nightlife, area: Marvila, at: [38.7375, -9.1050], fame: 1, minutes: 90, tags: [nightlife, food, local-life], setting: indoor, price: 2,
      hours: "Tu-Su 16:00-23:00", best: evening, kids: no,
      why: Craft beer in the old wine warehouses,
      about: Dois Corvos and Musa pour their own beers a short walk apart in the eastern docklands. }
  - { name: Santo Amaro docks, aka: [Docas, Doca de Santo Amaro, Docas de Santo Amaro, 25 de Abril Bridge],
      is: nightlife, area: Alcântara, at: [38.6993, -9.1780], fame: 2, minutes: 60, tags: [nightlife, views], setting: outdoor, price: 1,
      hours: "12:00-01:00", best: evening,
      why: A marina drink beneath the floodlit bridge,
      about: "A row of warehouses turned terraces, with the traffic humming on the suspension bridge overhead." }
  - { name: Ribeira das Naus by night, aka: [Ribeira das Naus, Riverside walk],
      is: quarter, area: Cais do Sodré, at: [38.7058, -9.1410], fame: 2, minutes: 40, tags: [views, local-life], setting: outdoor, price: 0,
      hours: "24/7", best: evening,
      why: A flat stroll by the lights on the river,
      about: "The old royal shipyard is now a promenade between Praça do Comércio and Cais do Sodré, with steps to sit on." }
eateries:
  - { name: Pastéis de Belém, aka: [Antiga Confeitaria de Belém], area: Belém, at: [38.6975, -9.2032], cuisine: [bakery], price: 1,
      serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-21:00", kids: great,
      why: Custard tarts to a secret recipe since 1837,
      tip: The queue on the pavement is for takeaway; the tiled rooms inside seat hundreds. }
  - { name: Cervejaria Ramiro, aka: [Ramiro], area: Mouraria, at: [38.7206, -9.1357], cuisine: [seafood, portuguese], price: 3,
      serves: [lunch, dinner], hours: "Tu-Su 12:00-24:00", book: advised,
      why: "Scarlet prawns, then a steak sandwich",
      tip: "Shellfish is priced by the kilo, so ask what a portion comes to." }
  - { name: Zé da Mouraria, area: Mouraria, at: [38.7160, -9.1347], cuisine: [portuguese], price: 2,
      serves: [lunch], hours: "Mo-Sa 12:00-16:00", book: advised,
      why: Platters of salt cod and chickpeas,
      tip: One portion feeds two or three. }
  - { name: Cantinho do Aziz, area: Mouraria, at: [38.7141, -9.1353], cuisine: [mozambican, african], price: 2,
      serves: [lunch, dinner], diets: [halal, vegetarian], hours: "12:00-23:00",
      why: Mozambican crab curry in a back lane }
  - { name: Tentações de Goa, area: Mouraria, at: [38.7142, -9.1359], cuisine: [goan, indian], price: 2,
      serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Sa 12:00-15:00,19:00-22:00; Mo 19:00-22:00", book: advised,
      why: Goan curries in a tiny painted room }
  - { name: Casa do Alentejo, area: Baixa, at: [38.7157, -9.1399], cuisine: [portuguese], price: 2,
      serves: [lunch, dinner], hours: "12:00-15:00,19:00-22:30",
      why: Pork and clams above a Moorish courtyard }
  - { name: Bonjardim, aka: [Rei dos Frangos], area: Baixa, at: [38.7160, -9.1408], cuisine: [portuguese, grill], price: 1,
      serves: [lunch, dinner], hours: "Tu-Su 12:00-22:30", kids: great,
      why: Spit-roast chicken with piri-piri and chips }
  - { name: Gambrinus, area: Baixa, at: [38.7153, -9.1397], cuisine: [seafood, portuguese], price: 4,
      serves: [lunch, dinner], hours: "12:00-24:00; May 1 off", kids: dull, book: advised,
      why: Old-school seafood and a famous counter,
      tip: "At the counter, a croquette and a beer cost a fraction of a table." }
  - { name: Martinho da Arcada, aka: [Café Martinho da Arcada], area: Baixa, at: [38.7087, -9.1358], cuisine: [portuguese], price: 3,
      serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:30,19:00-22:00",
      why: "Pessoa's table, in a café from 1782" }
  - { name: Cervejaria Trindade, aka: [Trindade], area: Chiado, at: [38.7127, -9.1423], cuisine: [portuguese, seafood], price: 3,
      serves: [lunch, dinner], hours: "12:00-23:00",
      why: Steak and beer in a tiled refectory }
  - { name: Taberna da Rua das Flores, area: Chiado, at: [38.7098, -9.1437], cuisine: [portuguese, small-plates], price: 2,
      serves: [lunch, dinner], hours: "Mo-Sa 12:00-23:00",
      why: A blackboard of inventive small plates,
      tip: "It takes no bookings, so leave your name at the door early, and bring cash." }
  - { name: Bairro do Avillez, area: Chiado, at: [38.7123, -9.1423], cuisine: [portuguese, seafood], price: 3,
      serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-24:00", book: advised,
      why: José Avillez's tavern and seafood court }
  - { name: Belcanto, area: Chiado, at: [38.7101, -9.1414], cuisine: [portuguese, fine-dining], price: 4,
      serves: [lunch, dinner], hours: "Tu-Sa 12:30-15:00,19:00-23:00", book: required, kids: no,
      why: Portuguese classics as a long tasting menu }
  - { name: Ao 26 Vegan Food Project, aka: [Ao 26, 26 Vegan Food Project], area: Chiado, at: [38.7101, -9.1440], cuisine: [vegan, portuguese], price: 2,
      serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Tu-Sa 12:30-15:30,19:00-23:00", book: advised,
      why: Vegan takes on Portuguese tavern food }
  - { name: Pateo 13, aka: [Páteo 13], area: Alfama, at: [38.7119, -9.1281], cuisine: [portuguese, grill], price: 1,
      serves: [lunch, dinner], hours: "Mar-Oct Tu-Su 12:00-22:00",
      why: Sardines off a courtyard charcoal grill }
  - { name: Santo António de Alfama, area: Alfama, at: [38.7112, -9.1292], cuisine: [portuguese], price: 2,
      serves: [lunch, dinner], hours: "12:30-23:00",
      why: Tables under a vine by São Miguel church }
  - { name: Chapitô à Mesa, aka: [Chapitô], area: Alfama, at: [38.7119, -9.1338], cuisine: [portuguese], price: 3,
      serves: [lunch, dinner], hours: "12:00-16:00,19:00-23:30", book: advised,
      why: River views from a circus school }
  - { name: Farol de Santa Luzia, area: Alfama, at: [38.7119, -9.1305], cuisine: [portuguese, seafood], price: 2,
      serves: [dinner], hours: "Mo-Sa 17:30-23:00", book: advised,
      why: Fish cataplana opposite the viewpoint }
  - { name: Casanova, aka: [Pizzeria Casanova], area: Alfama, at: [38.7136, -9.1213], cuisine: [pizza, italian], price: 2,
      serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-24:00", kids: great,
      why: Wood-fired pizza at shared quayside tables }
  - { name: O Pitéu da Graça, aka: [O Pitéu], area: Graça, at: [38.7175, -9.1301], cuisine: [portuguese], price: 2,
      serves: [lunch, dinner], hours: "Mo-Fr 12:00-15:00,19:00-22:30; Sa 12:00-15:00",
      why: Fried fish fillets with tomato rice }
  - { name: Botequim da Graça, aka: [Botequim], area: Graça, at: [38.7168, -9.1302], cuisine: [portuguese, small-plates], price: 1,
      serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "Tu-Su 12:30-24:00",
      why: Small plates in a poet's old bar }
  - { name: Portugália Belém, aka: [Portugália, Cervejaria Portugália], area: Belém, at: [38.6937, -9.2080], cuisine: [portuguese, steak], price: 2,
      serves: [lunch, dinner], hours: "12:00-23:00", kids: great,
      why: Steak in beer-hall sauce beside the river }
  - { name: Pão Pão Queijo Queijo, area: Belém, at: [38.6974, -9.2039], cuisine: [sandwiches, mediterranean], price: 1,
      serves: [lunch, snack], diets: [vegetarian, vegan], hours: "Tu-Sa 10:00-22:00; Su 10:00-20:00",
      why: Falafel and baguettes to eat in the park }
  - { name: Nunes Real Marisqueira, aka: [Nunes], area: Belém, at: [38.6958, -9.2125], cuisine: [seafood], price: 4,
      serves: [lunch, dinner], hours: "Tu-Su 12:30-23:30", book: advised,
      why: Lobster rice and goose barnacles }
  - { name: Solar dos Presuntos, area: Avenida da Liberdade, at: [38.7175, -9.1412], cuisine: [portuguese, seafood], price: 3,
      serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:30,18:30-23:00", book: advised,
      why: Minho cooking under signed photographs }
  - { name: Os Tibetanos, area: Avenida da Liberdade, at: [38.7198, -9.1483], cuisine: [vegetarian, tibetan], price: 2,
      serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 12:30-14:45,19:30-22:30",
      why: Momos in the city's oldest meat-free kitchen }
  - { name: A Cevicheria, area: Príncipe Real, at: [38.7160, -9.1474], cuisine: [peruvian, seafood], price: 3,
      serves: [lunch, dinner], diets: [gluten-free], hours: "12:00-23:00",
      why: Ceviche beneath a giant hanging octopus }
  - { name: Sol e Pesca, area: Cais do Sodré, at: [38.7072, -9.1437], cuisine: [portuguese, small-plates], price: 1,
      serves: [lunch, dinner, drinks], hours: "12:00-01:00",
      why: Tinned fish and wine in a tackle shop }
  - { name: Marisqueira Azul, area: Cais do Sodré, at: [38.7069, -9.1457], cuisine: [seafood], price: 3,
      serves: [lunch, dinner], hours: "12:00-23:30",
      why: Clams and oysters at a market counter }
  - { name: Solar dos Nunes, area: Alcântara, at: [38.7042, -9.1811], cuisine: [portuguese], price: 3,
      serves: [lunch, dinner], hours: "Mo-Sa 12:30-15:30,19:00-23:30", book: advised,
      why: "Alentejo game, black pork and bread soups" }
  - { name: Cantina LX, area: Alcântara, at: [38.7028, -9.1782], cuisine: [portuguese], price: 2,
      serves: [lunch, dinner], hours: "12:00-23:00",
      why: Wood-oven dishes in the workers' canteen }
  - { name: Tasca da Esquina, area: Estrela, at: [38.7148, -9.1640], cuisine: [portuguese, small-plates], price: 3,
      serves: [lunch, dinner], hours: "Tu-Sa 12:30-15:30,19:30-23:00", book: advised,
      why: Vítor Sobral's polished tavern plates }
  - { name: Laurentina, aka: [O Rei do Bacalhau], area: Avenidas Novas, at: [38.7375, -9.1508], cuisine: [portuguese], price: 2,
      serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:30,19:00-22:30",
      why: "Salt cod a dozen ways, near the Gulbenkian" }
  - { name: Galeto, area: Avenidas Novas, at: [38.7358, -9.1449], cuisine: [portuguese, diner], price: 2,
      serves: [breakfast, lunch, dinner], hours: "07:30-03:00; May 1 off",
      why: A 1966 diner that is all counter }
  - { name: Psi, aka: [Restaurante Psi], area: Avenida da Liberdade, at: [38.7228, -9.1390], cuisine: [vegetarian], price: 2,
      serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "Mo-Sa 12:30-15:00,19:30-22:30",
      why: Meat-free curries in a garden pavilion }
  - { name: Senhor Peixe, area: Parque das Nações, at: [38.7718, -9.0925], cuisine: [seafood, portuguese], price: 3,
      serves: [lunch, dinner], hours: "Tu-Sa 12:00-15:30,19:00-22:30; Su 12:00-15:30",
      why: "Setúbal fish, picked from the ice" }
  - { name: D'Bacalhau, area: Parque das Nações, at: [38.7722, -9.0925], cuisine: [portuguese], price: 2,
      serves: [lunch, dinner], hours: "12:00-16:00,19:00-23:00",
      why: Four salt-cod classics on one platter }
  - { name: A Casa do Bacalhau, area: Marvila, at: [38.7310, -9.1065], cuisine: [portuguese], price: 3,
      serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:00,19:30-23:00",
      why: Salt cod under a palace's brick vaults }
  - { name: Ponto Final, area: Almada, at: [38.6851, -9.1575], cuisine: [portuguese, seafood], price: 3,
      serves: [lunch, dinner], hours: "We-Mo 12:30-16:00,19:00-22:30", book: required,
      why: Yellow tables on a jetty facing Lisbon,
      tip: "Tables go weeks ahead. The quay has no rail, so watch small children." }
  - { name: Cervejaria Farol, aka: [O Farol], area: Almada, at: [38.6876, -9.1479], cuisine: [seafood, portuguese], price: 2,
      serves: [lunch, dinner], hours: "Th-Tu 12:00-22:30",
      why: Shellfish a few steps from the ferry }
  - { name: Manteigaria, area: Chiado, at: [38.7108, -9.1440], cuisine: [bakery], price: 1,
      serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-24:00", kids: great,
      why: A bell rings for each hot tray of tarts }
  - { name: Confeitaria Nacional, area: Baixa, at: [38.7131, -9.1379], cuisine: [bakery, cafe], price: 1,
      serves: [breakfast, snack], diets: [vegetarian], hours: "08:30-20:00",
      why: Cakes under a mirrored ceiling since 1829 }
  - { name: A Brasileira, aka: [Café A Brasileira], area: Chiado, at: [38.7107, -9.1421], cuisine: [cafe], price: 2,
      serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-24:00",
      why: A bica at the carved counter of 1905 }
  - { name: Santini Chiado, aka: [Santini], area: Chiado, at: [38.7116, -9.1396], cuisine: [ice-cream], price: 1,
      serves: [snack], diets: [vegetarian], hours: "11:00-23:00", kids: great,
      why: Strawberry ice cream that tastes of fruit }
  - { name: Nannarella, aka: [Gelateria Nannarella], area: Príncipe Real, at: [38.7138, -9.1526], cuisine: [ice-cream], price: 1,
      serves: [snack], diets: [vegetarian], hours: "12:00-22:00", kids: great,
      why: Roman gelato by the parliament }
  - { name: As Bifanas do Afonso, area: Baixa, at: [38.7117, -9.1355], cuisine: [portuguese, sandwiches], price: 1,
      serves: [snack], hours: "Mo-Fr 08:00-18:30; Sa 09:00-13:30",
      why: "Garlicky pork rolls, eaten on the pavement" }
  - { name: A Ginjinha, aka: [Ginjinha Espinheira], area: Baixa, at: [38.7146, -9.1389], cuisine: [bar], price: 1,
      serves: [drinks], hours: "10:00-22:00", kids: no,
      why: Cherry liqueur through a doorway since 1840 }
  - { name: By the Wine, area: Chiado, at: [38.7090, -9.1436], cuisine: [wine-bar], price: 2,
      serves: [drinks], hours: "18:00-24:00", kids: dull,
      why: Setúbal wines under an arch of bottles }
  - { name: Noobai, aka: [Noobai Café], area: Bairro Alto, at: [38.7094, -9.1480], cuisine: [bar, cafe], price: 2,
      serves: [lunch, drinks], diets: [vegetarian], hours: "Tu-Su 12:00-23:00",
      why: A terrace tucked under Santa Catarina }
dayTrips:
  - name: Sintra
    aka: [Cintra]
    at: [38.7977, -9.3904]
    by: train
    minutes: 60
    around: bus
    how: "Trains leave Rossio at least twice an hour and take 40 minutes. From the station, bus 434 climbs to Pena and bus 435 goes to Regaleira and Monserrate."
    about: Palaces and gardens on a wooded ridge that is often misty and several degrees cooler than Lisbon.
    sights:
      - { name: Pena Palace, aka: [Palácio Nacional da Pena, Palácio da Pena, Pena],
          is: palace, at: [38.7876, -9.3906], fame: 5, minutes: 135, tags: [architecture, history, views], setting: mixed, price: 2,
          hours: "09:30-18:30", best: morning, kids: great, effort: moderate, book: required, daylight: true,
          why: A red and yellow fantasy on a peak,
          about: "Ferdinand II's summer palace of domes, drawbridges and gargoyles, in a forest that he planted.",
          tip: "The time on your ticket is for the palace door, 30 minutes uphill from the park gate." }
      - { name: Quinta da Regaleira, aka: [Regaleira, Initiation Well],
          is: garden, at: [38.7963, -9.3960], fame: 4, minutes: 105, tags: [architecture, nature, adventure], setting: outdoor, price: 2,
          hours: "10:00-18:30; Apr-Sep 10:00-19:30; Dec 24,Dec 31 off", kids: great, effort: moderate, book: required,
          why: Down a spiral well and out by tunnel,
          about: "A millionaire's garden of grottoes, turrets and occult symbols, laid out by an opera designer.",
          tip: "Go to the well first, and then work downhill to the house." }
      - { name: Moorish Castle, aka: [Castelo dos Mouros, Castle of the Moors],
          is: castle, at: [38.7925, -9.3893], fame: 3, minutes: 65, tags: [history, views], setting: outdoor, price: 2,
          hours: "09:30-18:00", effort: hard, daylight: true,
          why: Battlements with the Atlantic beyond,
          about: "Tenth-century walls strung along granite crags, a short walk from the gate of Pena." }
      - { name: Sintra National Palace, aka: [Palácio Nacional de Sintra, Palace of Sintra, Town Palace],
          is: palace, at: [38.7977, -9.3907], fame: 3, minutes: 60, tags: [history, architecture], setting: indoor, price: 2,
          hours: "09:30-18:30",
          why: Painted magpies and two giant chimneys,
          about: "The medieval kings' summer house on the town square, lined with Portugal's oldest tiles." }
      - { name: Monserrate Palace, aka: [Palácio de Monserrate, Monserrate],
          is: garden, at: [38.7940, -9.4207], fame: 2, minutes: 90, tags: [nature, architecture], setting: mixed, price: 2,
          hours: "09:30-18:00", effort: moderate,
          why: Lace-like plaster above a valley of ferns,
          about: "An English merchant's Indian-Gothic villa, in the quietest of Sintra's great gardens." }
    eateries:
      - { name: Tascantiga, at: [38.7962, -9.3912], cuisine: [portuguese, small-plates], price: 2,
          serves: [lunch], diets: [vegetarian], hours: "12:00-16:30",
          why: Small plates on a stepped lane }
      - { name: Incomum, aka: [Incomum by Luís Santos], at: [38.7990, -9.3869], cuisine: [portuguese], price: 3,
          serves: [lunch, dinner], hours: "12:00-15:30,19:00-22:30",
          why: A chef's set menu near the station }
      - { name: Piriquita, aka: [Casa Piriquita], at: [38.7967, -9.3905], cuisine: [bakery], price: 1,
          serves: [snack], diets: [vegetarian], hours: "Th-Tu 09:00-19:00", kids: great,
          why: Warm almond travesseiros since the 1940s }
  - name: Cascais
    aka: [Estoril, Cascais coast]
    at: [38.6970, -9.4205]
    by: train
    minutes: 55
    around: bus
    how: Trains leave Cais do Sodré about every 20 minutes and take 40. Sit on the left for the sea.
    about: "A fishing town turned royal resort, with sheltered coves, villas and a path along the cliffs."
    sights:
      - { name: Cascais old town, aka: [Cascais centre, Cascais Citadel],
          is: quarter, at: [38.6968, -9.4205], fame: 4, minutes: 60, tags: [local-life, history, shopping], setting: outdoor, price: 0,
          hours: "24/7", best: morning, daylight: true,
          why: "Lobster pots, lanes and a seaside citadel",
          about: "White streets behind the fishing beach, leading to a fortress whose parade ground now has art studios." }
      - { name: Boca do Inferno, aka: [Hell's Mouth],
          is: nature, at: [38.6913, -9.4305], fame: 3, minutes: 40, tags: [nature, views], setting: outdoor, price: 0,
          hours: "24/7",
          why: Atlantic swell booming in a broken cave,
          about: "A collapsed sea cave and rock arch, 20 minutes along the coast path from the marina." }
      - { name: Praia da Conceição, aka: [Cascais beach, Praia da Duquesa, Praia da Rainha],
          is: beach, at: [38.7005, -9.4152], fame: 3, minutes: 90, tags: [beach], setting: outdoor, price: 0,
          hours: "24/7", kids: great, best: afternoon,
          why: "Calm, cold water near the station",
          about: "The town's main stretch of sand, where a level promenade sets off for Estoril." }
      - { name: Castro Guimarães Museum and park, aka: [Museu Condes de Castro Guimarães, Parque Marechal Carmona],
          is: museum, at: [38.6921, -9.4216], fame: 3, minutes: 65, tags: [history, nature, architecture], setting: mixed, price: 1,
          hours: "Tu-Su 10:00-13:00,14:00-18:00",
          why: A turreted villa with its own cove,
          about: "A tobacco heir's mock castle, in a park of ponds and free-ranging peacocks." }
      - { name: Casa das Histórias Paula Rego, aka: [Paula Rego Museum],
          is: gallery, at: [38.6950, -9.4240], fame: 2, minutes: 50, tags: [art, architecture], setting: indoor, price: 1,
          hours: "Tu-Su 10:00-18:00", kids: dull,
          why: Dark fairy tales under two red pyramids,
          about: "Paula Rego's paintings and etchings, in a building by Eduardo Souto de Moura." }
    eateries:
      - { name: Mar do Inferno, at: [38.6912, -9.4295], cuisine: [seafood], price: 3,
          serves: [lunch, dinner], hours: "Th-Tu 12:30-22:00", book: advised,
          why: Sea bass and shellfish on the cliff }
      - { name: House of Wonders, at: [38.6978, -9.4214], cuisine: [vegetarian], price: 2,
          serves: [lunch, snack], diets: [vegetarian, vegan], hours: "10:00-21:00",
          why: Meat-free mezze on a painted roof terrace }
  - name: Évora
    at: [38.5714, -7.9092]
    by: bus
    minutes: 125
    around: taxi
    how: Rede Expressos coaches leave Sete Rios about hourly and take an hour and a half. The walls are ten minutes' walk from the coach station.
    about: "The walled, whitewashed capital of the Alentejo, which is fiercely hot in July and August."
    sights:
      - { name: Chapel of Bones, aka: [Capela dos Ossos, Igreja de São Francisco],
          is: church, at: [38.5687, -7.9087], fame: 4, minutes: 50, tags: [history, religion], setting: indoor, price: 1,
          hours: "09:00-17:00; Jun-Sep 09:00-18:30; Dec 24 off",
          why: "Walls built from 5,000 skeletons",
          about: "A Franciscan chapel lined with skulls, whose doorway says that the bones here are waiting for yours." }
      - { name: Roman Temple of Évora, aka: [Templo Romano de Évora, Temple of Diana],
          is: ruins, at: [38.5726, -7.9073], fame: 4, minutes: 25, tags: [history, architecture], setting: outdoor, price: 0,
          hours: "24/7",
          why: Fourteen columns from the first century,
          about: A temple that survived by being walled up and used as a butchery. }
      - { name: Évora Cathedral, aka: [Sé de Évora, Cathedral of Évora],
          is: church, at: [38.5718, -7.9068], fame: 4, minutes: 60, tags: [religion, architecture, views], setting: mixed, price: 1,
          hours: "09:00-17:00", effort: moderate,
          why: Walk the roof above the Alentejo plain,
          about: "Portugal's largest medieval cathedral, with a Gothic cloister and a spiral stair to the battlements." }
      - { name: Praça do Giraldo and the old town, aka: [Praça do Giraldo, Giraldo Square],
          is: quarter, at: [38.5709, -7.9096], fame: 3, minutes: 70, tags: [local-life, shopping, history], setting: outdoor, price: 0,
          hours: "24/7", daylight: true,
          why: "Arcades, and houses set in an aqueduct",
          about: "From the main square, lanes of cork shops lead to Rua do Cano, where homes fill the aqueduct's arches." }
      - { name: University of Évora, aka: [Colégio do Espírito Santo, Universidade de Évora],
          is: landmark, at: [38.5732, -7.9050], fame: 2, minutes: 40, tags: [architecture, history], setting: mixed, price: 1,
          hours: "Mo-Sa 09:30-18:00",
          why: Classrooms tiled with their subjects,
          about: "A Jesuit college of 1559 round a marble cloister, still used for lectures." }
    eateries:
      - { name: Fialho, aka: [Restaurante Fialho], at: [38.5733, -7.9133], cuisine: [portuguese], price: 3,
          serves: [lunch, dinner], hours: "Tu-Su 12:30-15:00,19:30-22:00", book: advised,
          why: The Alentejo's classic table since 1945 }
      - { name: Café Alentejo, at: [38.5705, -7.9106], cuisine: [portuguese], price: 2,
          serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:00,19:00-22:30",
          why: Oxtail and dogfish soup in an old inn }
  - name: Óbidos
    at: [39.3606, -9.1573]
    by: bus
    minutes: 95
    around: taxi
    how: The Rápida Verde coach leaves from beside Campo Grande metro and takes an hour. There are far fewer at weekends.
    about: "A small white town inside complete medieval walls, long the wedding present of Portugal's queens."
    sights:
      - { name: Óbidos walls and castle, aka: [Castle of Óbidos, Castelo de Óbidos, Óbidos Castle],
          is: castle, at: [39.3633, -9.1572], fame: 4, minutes: 80, tags: [history, views], setting: outdoor, price: 0,
          hours: "24/7", effort: hard, daylight: true,
          why: A full circuit on top of the town walls,
          about: "A mile of battlements above tiled roofs and vineyards, passing a keep that is now a hotel.",
          tip: "The walkway is narrow and mostly unrailed, so skip it in rain or with small children." }
      - { name: Rua Direita, aka: [Porta da Vila, Óbidos old town],
          is: quarter, at: [39.3608, -9.1576], fame: 4, minutes: 90, tags: [shopping, history, food], setting: outdoor, price: 0,
          hours: "24/7", daylight: true,
          why: Cherry liqueur in a chocolate cup,
          about: "The main street runs from a tiled gateway to the castle, with empty lanes just above and below it." }
      - { name: Santa Maria Church, aka: [Igreja de Santa Maria de Óbidos],
          is: church, at: [39.3620, -9.1570], fame: 3, minutes: 25, tags: [religion, art], setting: indoor, price: 0,
          hours: "09:30-12:30,14:30-17:00",
          why: "Tiled to the roof, with a painted ceiling",
          about: "The parish church, with paintings by Josefa de Óbidos and a fine Renaissance tomb." }
      - { name: Óbidos bookshops, aka: [Livraria de Santiago, Livraria do Mercado],
          is: shop, at: [39.3630, -9.1575], fame: 2, minutes: 45, tags: [shopping, architecture], setting: indoor, price: 0,
          hours: "10:00-18:00",
          why: Books in a church and a greengrocer's,
          about: "Shelves fill the nave of São Tiago by the castle, and fruit crates hold more in the old market." }
    eateries:
      - { name: A Nova Casa de Ramiro, at: [39.3614, -9.1558], cuisine: [portuguese], price: 3,
          serves: [lunch, dinner], hours: "Tu-Sa 12:00-15:00,19:00-22:00", book: advised,
          why: Octopus and steak under stone arches }
      - { name: Petrarum Domus, at: [39.3606, -9.1577], cuisine: [portuguese], price: 2,
          serves: [lunch, dinner], hours: "12:00-22:00",
          why: Cod and duck on the main street }
  - name: Setúbal
    aka: [Arrábida, Setúbal and Arrábida]
    at: [38.5235, -8.8935]
    by: train
    minutes: 90
    around: taxi
    how: Fertagus trains cross the bridge from Entrecampos and Sete Rios in under an hour. Take a taxi to the fort and the beaches.
    about: "A working port known for fried cuttlefish, beside the green hills and clear coves of the Arrábida."
    sights:
      - { name: Livramento Market, aka: [Mercado do Livramento],
          is: market, at: [38.5230, -8.8945], fame: 3, minutes: 50, tags: [food, local-life], setting: indoor, price: 0,
          hours: "Tu-Su 07:30-14:00", best: morning,
          why: Whole swordfish under tiled murals,
          about: "A pink 1930s hall with marble slabs of fish, Azeitão cheese and Sado oysters to eat on the spot." }
      - { name: Figueirinha Beach, aka: [Praia da Figueirinha, Arrábida beaches],
          is: beach, at: [38.4843, -8.9450], fame: 3, minutes: 135, tags: [beach, nature], setting: outdoor, price: 0,
          hours: "24/7", kids: great, best: afternoon,
          why: Shallow green water below limestone hills,
          about: "The widest of the Arrábida beaches, with a sandbar that appears at low tide.",
          tip: "The coast road is closed to private cars in summer, when a bus runs from town." }
      - { name: Fort of São Filipe, aka: [Forte de São Filipe, Forte de São Filipe de Setúbal],
          is: castle, at: [38.5178, -8.9094], fame: 3, minutes: 50, tags: [history, views], setting: outdoor, price: 0,
          hours: "Tu-Su 10:00-20:00", daylight: true,
          why: A star fort above the Sado estuary,
          about: Philip II's fortress has a chapel tiled from floor to vault and a café on the ramparts. }
      - { name: Convent of Jesus, aka: [Monastery of Jesus of Setúbal, Convento de Jesus, Museu de Setúbal],
          is: church, at: [38.5262, -8.8947], fame: 2, minutes: 45, tags: [architecture, art, religion], setting: indoor, price: 1,
          hours: "Tu-Sa 10:00-18:00; Su 14:00-18:00", kids: dull,
          why: "Twisted columns, where Manueline began",
          about: "A church of the 1490s by the first architect of Jerónimos, with the town's paintings in its convent." }
    eateries:
      - { name: Casa Santiago, aka: [O Rei do Choco Frito], at: [38.5217, -8.8838], cuisine: [seafood, portuguese], price: 1,
          serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:30,18:30-21:30",
          why: "Fried cuttlefish and chips, Setúbal's dish" }
