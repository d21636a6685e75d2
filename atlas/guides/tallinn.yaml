name: Tallinn
aka: [Reval, Tallinna, Tallin]
depth: full
country: EE
region: europe
timeZone: Europe/Tallinn
at: [59.4372, 24.7453]
categories: [city, hidden-gems]
tagline: A walled Hanseatic port, wide awake
expect: >-
  Tallinn keeps most of its medieval wall and the merchants' town inside it, with wooden suburbs and reused factories just outside.
  Cruise passengers fill the old streets around midday in summer, and prices are now close to Nordic ones.
  June nights barely darken; winter is icy and dim but has a Christmas market.
  Many museums close on Mondays, and some on Tuesdays too.
highlights:
  - Red roofs from the Toompea terraces
  - A submarine inside a seaplane hangar
  - Peter the Great's park at Kadriorg
  - Black bread and sprats
  - A boardwalk over the bog in Lahemaa
bestMonths: [5, 6, 7, 8, 9, 12]
nights: [2, 4]
climate:
  highC: [-1, -1, 3, 10, 15, 19, 22, 21, 16, 10, 4, 1]
  lowC: [-6, -6, -4, 1, 5, 10, 13, 12, 8, 4, 0, -3]
  rainDays: [12, 9, 8, 7, 7, 9, 9, 10, 10, 12, 12, 12]
closingDays: Jan 1,Jun 24,Dec 24,Dec 25 off
transport:
  mode: tram
  kmh: 17
  accessMinutes: 11
  advice: >-
    Walk the old town in flat shoes, as the cobbles are rough. Trams serve Kalamaja, Kadriorg and the port, and buses go further out.
    Tap a bank card on the validator by the front door for an hour's travel. App taxis are inexpensive.
  links:
    - [Toompea, Old Town, walk, 8]
    - [Pirita, Old Town, bus, 35]
    - [Pirita, City centre, bus, 28]
    - [Pirita, Kadriorg, bus, 22]
    - [Pirita, Kalamaja, bus, 45]
    - [Pirita, Toompea, bus, 42]
    - [Rocca al Mare, Old Town, bus, 35]
    - [Rocca al Mare, Toompea, bus, 35]
    - [Rocca al Mare, Kalamaja, bus, 32]
    - [Rocca al Mare, City centre, bus, 38]
    - [Kloostrimetsa, Old Town, bus, 42]
    - [Kloostrimetsa, Pirita, bus, 20]
    - [Kloostrimetsa, Kadriorg, bus, 30]
areas:
  - { name: Old Town, aka: [Vanalinn], at: [59.4380, 24.7465], stay: true,
      about: "The merchants' lower town, noisy near the square at weekends." }
  - { name: Toompea, at: [59.4368, 24.7395],
      about: "The limestone hill from which Estonia has always been ruled." }
  - { name: Kalamaja, aka: [Telliskivi, Noblessner], at: [59.4450, 24.7330], stay: true,
      about: "Wooden tenements, railway workshops and a former submarine yard." }
  - { name: City centre, aka: [Rotermann], at: [59.4360, 24.7560], stay: true,
      about: "Modern hotels and converted mills between the wall and the ferries." }
  - { name: Kadriorg, at: [59.4380, 24.7900],
      about: "Villas and art museums round a tsar's park." }
  - { name: Pirita, aka: [Maarjamäe], at: [59.4620, 24.8230],
      about: "The shore road to the beach and the 1980 Olympic marina." }
  - { name: Kloostrimetsa, at: [59.4710, 24.8830],
      about: "Pine forest inland from Pirita." }
  - { name: Rocca al Mare, at: [59.4280, 24.6480],
      about: "A wooded bay on the western side." }
hubs:
  - { name: Tallinn Airport, aka: [Lennart Meri Airport], is: airport, code: TLL, at: [59.4165, 24.7990], by: taxi, minutes: 20,
      how: "It is only four kilometres out, so a taxi is cheap; public transport also runs from the door." }
  - { name: Old City Harbour, aka: [Port of Tallinn, Vanasadam], is: port, at: [59.4440, 24.7630], by: walk, minutes: 22,
      how: "Helsinki and Stockholm ferries use terminals A and D, a kilometre from the town wall." }
  - { name: Tallinn bus station, aka: [Tallinna bussijaam], is: coach, at: [59.4275, 24.7740], by: tram, minutes: 20,
      how: "Coaches from Riga and Tartu stop a few tram stops from Viru Gate." }
  - { name: Baltic Station, aka: [Balti jaam], is: station, at: [59.4400, 24.7375], by: walk, minutes: 10,
      how: "Cross the park and enter the old town by Nunne street." }
dishes:
  - { name: a sprat sandwich, for: snack, about: "Spiced Baltic sprat and egg on buttered black bread." }
  - { name: mulgipuder, for: meal, about: "Potato mashed with barley and topped with fried bacon." }
  - { name: blood sausage, for: meal, about: "A winter dish with sauerkraut and lingonberry jam." }
  - { name: kama, for: snack, diets: [vegetarian], about: "Roasted grain and pea flour stirred into soured milk or cream." }
  - { name: Vana Tallinn, for: drink, about: "A sweet, spiced rum liqueur, often tipped into coffee." }
sights:
  - { name: Town Hall Square, aka: [Raekoja plats, Tallinn Town Hall], is: square, area: Old Town, at: [59.4373, 24.7452], fame: 5, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A Gothic town hall with dragon spouts", about: "The marketplace has been watched by the Old Thomas weathervane since 1530." }
  - { name: Kohtuotsa and Patkuli viewpoints, aka: [Kohtuotsa viewing platform, Patkuli viewing platform], is: viewpoint, area: Toompea, at: [59.4378, 24.7421], fame: 5, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Spires, turrets and the sea behind", about: "Two terraces a few minutes apart overlook the lower town and its wall." }
  - { name: Alexander Nevsky Cathedral, is: church, area: Toompea, at: [59.4358, 24.7393], fame: 4, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "08:00-18:00; Su 12:00-18:00",
      why: "The tsar's onion domes", about: "It was planted in 1900 directly opposite the castle, whose pink wing now houses Estonia's parliament." }
  - { name: Seaplane Harbour, aka: [Lennusadam], is: museum, area: Kalamaja, at: [59.4517, 24.7383], fame: 5, minutes: 140, tags: [history, science], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; May-Sep 10:00-19:00", kids: great,
      why: "Climb into a 1930s submarine", about: "Three thin concrete domes cover the Lembit, with a steam icebreaker moored outside." }
  - { name: Kiek in de Kök and Bastion Passages, aka: [Kiek in de Kök], is: museum, area: Toompea, at: [59.4347, 24.7414], fame: 4, minutes: 110, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 11:00-17:00; May-Sep 11:00-18:00", kids: great, effort: moderate,
      why: "Cannon towers and tunnels beneath", about: "A wall walk links four towers, above cold passages used as air-raid shelters and later by punks." }
  - { name: Kadriorg Park, is: park, area: Kadriorg, at: [59.4380, 24.7870], fame: 4, minutes: 65, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Oaks, a swan pond and a Japanese garden", about: "Peter the Great laid it out in 1718 and left it open to the townspeople." }
  - { name: Kumu Art Museum, aka: [Kumu], is: gallery, area: Kadriorg, at: [59.4364, 24.7964], fame: 4, minutes: 120, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Th 10:00-20:00",
      why: "Estonian art, official and underground", about: "A copper and limestone wedge cut into the cliff, most telling on the Soviet decades." }
  - { name: Kadriorg Palace, aka: [Kadriorg Art Museum], is: palace, area: Kadriorg, at: [59.4385, 24.7910], fame: 4, minutes: 60, tags: [art, history, architecture], setting: indoor, price: 2, hours: "We-Su 10:00-18:00; May-Sep Tu-Su 10:00-18:00",
      why: "A small baroque gift for Catherine I", about: "Dutch and Russian paintings surround a two-storey hall of white stucco." }
  - { name: Telliskivi Creative City, aka: [Telliskivi Loomelinnak], is: quarter, area: Kalamaja, at: [59.4398, 24.7290], fame: 4, minutes: 75, tags: [nightlife, art, shopping], setting: mixed, price: 0, hours: "24/7", best: evening,
      why: "Murals and bars in railway workshops", about: "Designers' shops by day give way to taprooms and gigs at night." }
  - { name: St Olaf's Church tower, aka: [Oleviste kirik, St. Olaf's Church], is: viewpoint, area: Old Town, at: [59.4413, 24.7478], fame: 4, minutes: 45, tags: [views, religion], setting: mixed, price: 1, hours: "Apr-Oct 10:00-18:00", effort: hard,
      why: "A narrow ledge round the tallest spire", about: "Over 230 worn steps climb a steeple that served as a sea mark and has burnt three times." }
  - { name: St Catherine's Passage, aka: [Katariina käik, Masters' Courtyard], is: quarter, area: Old Town, at: [59.4377, 24.7485], fame: 4, minutes: 30, tags: [history, shopping], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Glassblowers in a buttressed alley", about: "Craft workshops face tombstones taken from the Dominican church." }
  - { name: Viru Gate, is: landmark, area: Old Town, at: [59.4366, 24.7503], fame: 4, minutes: 15, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Twin towers at the way in", about: "What remains of the eastern barbican stands beside a row of flower stalls." }
  - { name: Niguliste Museum, aka: [St. Nicholas Church], is: museum, area: Old Town, at: [59.4359, 24.7427], fame: 4, minutes: 60, tags: [art, religion, views], setting: indoor, price: 2, hours: "We-Su 10:00-18:00; May-Sep 10:00-18:00",
      why: "Bernt Notke's Dance of Death", about: "A bombed and rebuilt church shows medieval altarpieces, and a glass lift goes up its tower." }
  - { name: Pikk Street, aka: [Three Sisters, House of the Blackheads], is: quarter, area: Old Town, at: [59.4395, 24.7470], fame: 3, minutes: 35, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Guild houses on the road to the port", about: "Hoist beams still jut from the gables between the painted door of the Blackheads and the sea gate." }
  - { name: Balti Jaam Market, aka: [Balti Jaama Turg], is: market, area: Kalamaja, at: [59.4412, 24.7350], fame: 3, minutes: 55, tags: [food, shopping, local-life], setting: indoor, price: 0, hours: "09:00-19:00; Su 09:00-17:00", best: morning,
      why: "Berries below, Soviet junk above", about: "Three limestone warehouses under a new roof hold produce, street food and antiques." }
  - { name: Fotografiska Tallinn, is: gallery, area: Kalamaja, at: [59.4390, 24.7295], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 2, hours: "10:00-20:00",
      why: "Photo shows and a rooftop bar", about: "The Stockholm gallery's offshoot has several exhibitions at once in a red-brick works." }
  - { name: Vabamu, aka: [Museum of Occupations and Freedom], is: museum, area: Toompea, at: [59.4327, 24.7397], fame: 3, minutes: 90, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 11:00-18:00", kids: dull,
      why: "Deportation, exile and singing free", about: "An audio guide follows personal stories from 1940 to the recovery of independence." }
  - { name: KGB Prison Cells, is: museum, area: Old Town, at: [59.4407, 24.7473], fame: 3, minutes: 35, tags: [history], setting: indoor, price: 1, hours: "We-Su 11:00-18:00", kids: no,
      why: "The cellar on Pagari street", about: "Two corridors with bricked-up windows survive under a smart apartment house." }
  - { name: Hotel Viru KGB Museum, is: museum, area: City centre, at: [59.4366, 24.7552], fame: 3, minutes: 65, tags: [history, views], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", book: required, kids: dull,
      why: "The listening room on floor 23", about: "Guides explain how the hotel for foreigners was bugged, down to the bread plates." }
  - { name: Estonian Open Air Museum, aka: [Eesti Vabaõhumuuseum], is: museum, area: Rocca al Mare, at: [59.4313, 24.6380], fame: 4, minutes: 160, tags: [history, nature, local-life], setting: outdoor, price: 2, hours: "Tu-Su 10:00-17:00; May-Sep 10:00-18:00", kids: great, daylight: true,
      why: "Thatched farms in a seaside forest", about: "Windmills, an inn and a collective-farm apartment block were moved here, though only a few open in winter." }
  - { name: Hellemann Tower wall walk, is: castle, area: Old Town, at: [59.4375, 24.7500], fame: 3, minutes: 30, tags: [history, views], setting: mixed, price: 1, hours: "11:00-17:00", effort: moderate, kids: great,
      why: "Two hundred metres of roofed rampart", about: "Steep stairs on Müürivahe street lead to the sentries' wooden gallery." }
  - { name: Towers' Square, aka: [Tornide väljak], is: park, area: Old Town, at: [59.4408, 24.7435], fame: 3, minutes: 20, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "The wall as attackers saw it", about: "A line of red-capped towers rises over lawns and a playground." }
  - { name: Fat Margaret, aka: [Paks Margareeta, Estonian Maritime Museum], is: museum, area: Old Town, at: [59.4426, 24.7496], fame: 3, minutes: 75, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00",
      why: "A medieval cog in a gun tower", about: "A 14th-century trading ship, found on a building site, lies with the things its crew left aboard." }
  - { name: Town Hall Pharmacy, aka: [Raeapteek], is: shop, area: Old Town, at: [59.4377, 24.7459], fame: 3, minutes: 15, tags: [history, science], setting: indoor, price: 0, hours: "Mo-Sa 10:00-18:00",
      why: "Dispensing since at least 1422", about: "A back room displays old cures such as scorched hedgehog." }
  - { name: Church of the Holy Spirit, aka: [Pühavaimu kirik], is: church, area: Old Town, at: [59.4382, 24.7459], fame: 2, minutes: 20, tags: [religion, art], setting: indoor, price: 1, hours: "Mo-Sa 12:00-14:00; May-Sep Mo-Sa 10:00-17:00",
      why: "A carved street clock and painted lofts", about: "The first sermons in Estonian were given in this low white church." }
  - { name: St Mary's Cathedral, aka: [Toomkirik, Dome Church], is: church, area: Toompea, at: [59.4370, 24.7391], fame: 3, minutes: 30, tags: [religion, history], setting: indoor, price: 1, hours: "Tu-Sa 10:00-15:30; Su 13:00-15:30",
      why: "Walls hung with barons' coats of arms", about: "The Baltic German nobility worshipped in its glazed boxes and lie under its floor." }
  - { name: Danish King's Garden, aka: [Taani kuninga aed], is: square, area: Toompea, at: [59.4356, 24.7412], fame: 3, minutes: 15, tags: [history, art], setting: outdoor, price: 0, hours: "24/7",
      why: "Three faceless bronze monks", about: "Legend has the Danish flag falling from the sky on this spot in 1219." }
  - { name: Great Guild Hall, aka: [Estonian History Museum], is: museum, area: Old Town, at: [59.4385, 24.7452], fame: 2, minutes: 55, tags: [history], setting: indoor, price: 2, hours: "We-Su 10:00-18:00",
      why: "Where the richest merchants feasted", about: "The vaulted hall of 1410 and its cellars hold exhibitions on trade and coinage." }
  - { name: Rotermann Quarter, is: quarter, area: City centre, at: [59.4387, 24.7570], fame: 3, minutes: 35, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "New buildings perched on old mills", about: "Rusted steel and glass have been grafted on to limestone granaries." }
  - { name: Kalamaja wooden streets, is: quarter, area: Kalamaja, at: [59.4455, 24.7345], fame: 2, minutes: 40, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Workers' houses in faded colours", about: "Valgevase and Kalju streets have the typical timber block with a stone stair up the middle." }
  - { name: Noblessner, is: quarter, area: Kalamaja, at: [59.4525, 24.7290], fame: 2, minutes: 50, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Sunset from the tsar's submarine yard", about: "Closed for a century, the docks now have a marina, a brewery and shingled sauna huts." }
  - { name: Proto Invention Factory, is: museum, area: Kalamaja, at: [59.4523, 24.7275], fame: 2, minutes: 100, tags: [science], setting: indoor, price: 2, hours: "Tu-Su 11:00-18:00", kids: great,
      why: "Fly a balloon in virtual reality", about: "Jules Verne-style machines hang in the shipyard's foundry." }
  - { name: Kalma Sauna, aka: [Kalma saun], is: spa, area: Kalamaja, at: [59.4455, 24.7375], fame: 2, minutes: 80, tags: [wellness, local-life], setting: indoor, price: 2, hours: "12:00-22:00", best: evening, kids: no,
      why: "Birch whisks in a 1928 bathhouse", about: "A neighbourhood public sauna, nude and with separate sides for men and women." }
  - { name: Memorial to the Victims of Communism, aka: [Maarjamäe Memorial], is: landmark, area: Pirita, at: [59.4560, 24.8130], fame: 3, minutes: 40, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A black corridor of 22,000 names", about: "It opens on to an apple orchard and a wall of metal bees, next to a decaying Soviet monument." }
  - { name: Pirita Convent, aka: [Pirita klooster], is: ruins, area: Pirita, at: [59.4665, 24.8362], fame: 2, minutes: 35, tags: [history, religion], setting: outdoor, price: 1, hours: "12:00-16:00; Apr-Oct 10:00-18:00",
      why: "A great gable with nothing behind it", about: "Ivan the Terrible's troops wrecked the Bridgettine house in the 1570s." }
  - { name: Pirita Beach, is: beach, area: Pirita, at: [59.4735, 24.8330], fame: 2, minutes: 80, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Sand and pines facing the spires", about: "Two kilometres of shallow Baltic shore, bearable for swimming in July and August." }
  - { name: Tallinn TV Tower, aka: [Teletorn], is: viewpoint, area: Kloostrimetsa, at: [59.4712, 24.8875], fame: 3, minutes: 70, tags: [views, history], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "Glass floor ports at 170 metres", about: "A handful of Estonians held it against Soviet troops in August 1991." }
  - { name: Tallinn Botanic Garden, is: garden, area: Kloostrimetsa, at: [59.4700, 24.8790], fame: 1, minutes: 75, tags: [nature], setting: mixed, price: 1, hours: "11:00-16:00; May-Sep 10:00-19:00",
      why: "Roses and a palm house by the river", about: "Roomy grounds and nature trails spread out below the TV tower." }
eateries:
  - { name: Rataskaevu 16, area: Old Town, at: [59.4368, 24.7427], cuisine: [estonian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:30", book: advised,
      why: "Braised elk and warm seeded bread" }
  - { name: Olde Hansa, area: Old Town, at: [59.4367, 24.7462], cuisine: [medieval], price: 3, serves: [lunch, dinner], hours: "12:00-23:00", kids: great,
      why: "Candles, honey beer and no potatoes" }
  - { name: III Draakon, area: Old Town, at: [59.4371, 24.7456], cuisine: [medieval], price: 1, serves: [lunch, snack], hours: "11:00-21:00", kids: great,
      why: "Soup without spoons in the town hall" }
  - { name: Kompressor, area: Old Town, at: [59.4377, 24.7430], cuisine: [pancakes], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", kids: great,
      why: "One stuffed pancake is a meal" }
  - { name: Vegan Restoran V, area: Old Town, at: [59.4371, 24.7428], cuisine: [vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-22:00", book: advised,
      why: "Beetroot ravioli in a small stone room" }
  - { name: Maiasmokk, area: Old Town, at: [59.4385, 24.7459], cuisine: [cafe, bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "09:00-20:00",
      why: "Hand-painted marzipan since 1864" }
  - { name: Vanaema Juures, area: Old Town, at: [59.4372, 24.7429], cuisine: [estonian], price: 2, serves: [lunch, dinner], hours: "12:00-22:00",
      why: "Grandmother's cooking in a cellar" }
  - { name: Pegasus, area: Old Town, at: [59.4360, 24.7442], cuisine: [european], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00",
      why: "The 1960s writers' café revived" }
  - { name: Hell Hunt, area: Old Town, at: [59.4397, 24.7467], cuisine: [pub], price: 1, serves: [lunch, dinner, drinks], hours: "12:00-24:00",
      why: "House beer, herring and dumplings" }
  - { name: Chocolats de Pierre, area: Old Town, at: [59.4373, 24.7478], cuisine: [cafe], price: 2, serves: [snack], diets: [vegetarian], hours: "10:00-21:00",
      why: "Thick cocoa in the Masters' Courtyard" }
  - { name: Kuldse Notsu Kõrts, aka: [Golden Piglet Inn], area: Old Town, at: [59.4370, 24.7435], cuisine: [estonian], price: 2, serves: [lunch, dinner], hours: "12:00-22:00",
      why: "Pork knuckle and kama, country style" }
  - { name: F-Hoone, area: Kalamaja, at: [59.4397, 24.7283], cuisine: [international], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-22:00", kids: great,
      why: "The factory hall that began Telliskivi" }
  - { name: Põhjala Tap Room, area: Kalamaja, at: [59.4513, 24.7265], cuisine: [barbecue], price: 2, serves: [lunch, dinner, drinks], hours: "Tu-Sa 12:00-23:00; Su 11:00-16:00",
      why: "Baltic porter with smoked brisket" }
  - { name: Lore Bistroo, area: Kalamaja, at: [59.4530, 24.7288], cuisine: [european], price: 3, serves: [lunch, dinner], hours: "We-Sa 12:00-22:00; Su 13:00-18:00", book: advised,
      why: "Shared plates under a shipyard crane" }
  - { name: 180 Degrees, aka: [180° by Matthias Diether], area: Kalamaja, at: [59.4535, 24.7275], cuisine: [fine-dining], price: 4, serves: [dinner], hours: "We-Sa 18:00-23:00", book: required, kids: no,
      why: "Estonia's most decorated kitchen" }
  - { name: Røst, area: City centre, at: [59.4385, 24.7567], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "We-Sa 09:00-17:00",
      why: "Cardamom buns straight off the tray" }
  - { name: Mon Repos, area: Kadriorg, at: [59.4415, 24.7880], cuisine: [european], price: 3, serves: [lunch, dinner], hours: "We-Sa 12:00-22:00", book: advised,
      why: "A wooden villa at the park's edge" }
  - { name: Tuljak, area: Pirita, at: [59.4490, 24.8065], cuisine: [estonian], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-22:00; Su 12:00-18:00",
      why: "A Soviet modernist terrace on the bay" }
dayTrips:
  - name: Lahemaa National Park
    aka: [Lahemaa]
    at: [59.5130, 25.9000]
    by: car
    minutes: 65
    around: car
    how: "Drive the Narva road or join a minibus tour, since buses inside the park are rare."
    about: "Bog, forest, manor houses and boulder-strewn bays on the north coast."
    sights:
      - { name: Viru Bog, aka: [Viru raba], is: hike, at: [59.4715, 25.6380], fame: 4, minutes: 100, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
          why: "Planks across moss and black pools", about: "A boardwalk reaches a lookout tower among stunted pines." }
      - { name: Palmse Manor, is: palace, at: [59.5130, 25.9560], fame: 3, minutes: 75, tags: [history, architecture], setting: mixed, price: 2, hours: "We-Su 10:00-17:00; May-Sep 10:00-17:00",
          why: "A Baltic baron's estate, complete", about: "The von der Pahlens' house keeps its distillery, orangery and lake." }
      - { name: Käsmu, is: quarter, at: [59.6040, 25.9170], fame: 3, minutes: 55, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "The sea captains' village", about: "White houses line a shore scattered with ice-age boulders." }
  - name: Helsinki
    at: [60.1675, 24.9525]
    by: ferry
    minutes: 185
    around: tram
    how: "Ferries cross in a little over two hours, and boarding closes well before departure. Bring a passport or ID card."
    about: "Finland's capital, 80 kilometres across the gulf."
    sights:
      - { name: Senate Square, aka: [Helsinki Cathedral], is: square, at: [60.1695, 24.9523], fame: 4, minutes: 45, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
          why: "A white cathedral on a cliff of steps", about: "Carl Ludvig Engel designed the whole ensemble for the Russian grand duchy." }
      - { name: Old Market Hall, aka: [Vanha kauppahalli], is: market, at: [60.1662, 24.9528], fame: 3, minutes: 50, tags: [food], setting: indoor, price: 0, hours: "Mo-Sa 08:00-18:00",
          why: "Salmon soup on the harbour", about: "Wooden stalls from 1889 sell smoked fish and rye pasties." }
      - { name: Oodi library, aka: [Helsinki Central Library Oodi], is: landmark, at: [60.1738, 24.9380], fame: 3, minutes: 45, tags: [architecture, local-life], setting: indoor, price: 0, hours: "10:00-20:00", kids: great,
          why: "A public living room in spruce", about: "Books share the building with sewing machines, studios and a play area." }
  - name: Haapsalu
    at: [58.9470, 23.5380]
    by: bus
    minutes: 125
    how: "Coaches from the bus station take an hour and three quarters and stop at the old railway station."
    about: "A wooden spa town on a shallow western bay."
    sights:
      - { name: Haapsalu Castle, is: castle, at: [58.9472, 23.5386], fame: 3, minutes: 95, tags: [history], setting: mixed, price: 2, hours: "Fr-Su 11:00-16:00; May-Aug 10:00-18:00", kids: great,
          why: "A bishop's ruin with a resident ghost", about: "New walkways thread the 13th-century walls round a bare, echoing cathedral." }
      - { name: Haapsalu promenade, is: quarter, at: [58.9505, 23.5400], fame: 3, minutes: 60, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Fretwork pavilions and Tchaikovsky's seat", about: "Petersburg society strolled here between mud baths." }
