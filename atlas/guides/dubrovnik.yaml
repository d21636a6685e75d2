name: Dubrovnik
depth: full
country: HR
region: europe
timeZone: Europe/Zagreb
at: [42.6414, 18.1080]
categories: [beach, city]
rhythm: beach
tagline: A walled republic on the Adriatic
expect: >-
  Dubrovnik's old town is a complete walled city of pale stone that takes ten minutes to cross, with clear water to swim in just outside the gates.
  It is the most expensive place in Croatia, and on summer cruise days the main street barely moves between 10 and 16.
  Side streets are staircases and the beaches are rock or pebble.
  From November to March it is quiet and wet, with most boats and many restaurants laid up.
highlights: [The circuit of the walls at opening time, Swimming off the rocks of Lokrum, Sunset from Mount Srđ, Oysters straight from the bay at Ston]
bestMonths: [5, 6, 9, 10]
nights: [3, 5]
climate:
  highC: [12, 13, 15, 18, 22, 26, 29, 29, 25, 21, 17, 14]
  lowC: [7, 7, 9, 11, 16, 19, 22, 22, 19, 15, 11, 8]
  rainDays: [10, 9, 9, 9, 7, 4, 3, 3, 6, 9, 11, 11]
closingDays: Jan 1,Dec 25 off
transport:
  mode: bus
  kmh: 20
  accessMinutes: 12
  advice: >-
    The old town is closed to traffic. Libertas buses run from Pile Gate to Lapad and the port, and tickets cost less at a kiosk than from the driver.
    The Dubrovnik Pass covers buses, the walls and most museums for about the price of the walls alone. Do not bring a car near the centre.
  links: [[Lokrum, Old Town, ferry, 30], [Lokrum, Ploče, ferry, 40], [Lokrum, Pile, ferry, 40], [Lokrum, Lapad, ferry, 60], [Lokrum, Gruž, ferry, 55], [Lokrum, Srđ, ferry, 60], [Lokrum, Trsteno, ferry, 90],
    [Srđ, Old Town, taxi, 25], [Srđ, Pile, taxi, 25], [Srđ, Ploče, taxi, 20], [Srđ, Lapad, taxi, 30], [Srđ, Gruž, taxi, 25]]
areas:
  - { name: Old Town, aka: [Stari Grad], at: [42.6408, 18.1095], stay: true, about: "Everything inside the walls, where a room may be a hundred steps up." }
  - { name: Pile, at: [42.6420, 18.1045], stay: true, about: "The western gate, bus stops and a fishermen's cove." }
  - { name: Ploče, at: [42.6410, 18.1190], stay: true, about: "The eastern slope of grand hotels that look back at the harbour." }
  - { name: Lapad, aka: [Babin Kuk], at: [42.6560, 18.0700], stay: true, about: "A green peninsula of family hotels, 15 minutes away by bus." }
  - { name: Gruž, at: [42.6570, 18.0880], about: "The port district, where prices drop and residents shop." }
  - { name: Srđ, at: [42.6495, 18.1110], about: "The bare mountain directly behind the town." }
  - { name: Lokrum, at: [42.6270, 18.1200], about: "A wooded island reserve on which nobody may stay overnight." }
  - { name: Trsteno, at: [42.7130, 17.9770], about: "A coastal village half an hour to the north-west." }
hubs:
  - { name: Dubrovnik Airport, aka: [Ruđer Bošković Airport, Čilipi], is: airport, code: DBV, at: [42.5605, 18.2620], by: bus, minutes: 45, how: "A shuttle coach meets flights and stops near the old town on its way to the bus station." }
  - { name: Gruž port, is: port, at: [42.6590, 18.0855], by: bus, minutes: 20, how: "Buses 1A, 1B and 3 run from the ferry quay to Pile Gate." }
  - { name: Dubrovnik bus station, is: coach, at: [42.6627, 18.0830], by: bus, minutes: 25, how: "Long-distance coaches stop beyond the ferry quay, on the same city routes." }
dishes:
  - { name: black risotto, for: meal, about: "Cuttlefish and rice cooked in the ink, listed as crni rižot." }
  - { name: peka, for: meal, about: "Veal or octopus baked under an iron lid in embers, ordered hours ahead." }
  - { name: Ston oysters, for: snack, about: "Native flat oysters, at their plumpest in March." }
  - { name: mussels na buzaru, for: meal, about: "Stewed with wine, garlic, parsley and breadcrumbs." }
  - { name: rožata, for: snack, diets: [vegetarian], about: "The local caramel custard, scented with rose liqueur." }
  - { name: Plavac Mali, for: drink, about: "A strong, dark red from the slopes of Pelješac." }
sights:
  - { name: City Walls, aka: [Walls of Dubrovnik, Gradske zidine], is: landmark, area: Old Town, at: [42.6417, 18.1072], fame: 5, minutes: 120, tags: [history, views, architecture], setting: outdoor, price: 3, hours: "08:00-18:30; Oct 08:00-17:30; Nov-Mar 09:00-15:00", best: morning, effort: moderate, kids: great, daylight: true,
      why: "Two kilometres above roofs and sea", about: "An unbroken one-way circuit of ramparts and towers, with about a thousand steps.", tip: "There is no shade. Keep the ticket for Fort Lovrijenac." }
  - { name: Stradun, aka: [Placa], is: quarter, area: Old Town, at: [42.6413, 18.1088], fame: 5, minutes: 60, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "A main street polished by feet", about: "It runs from Onofrio's fountain to the bell tower between matching houses built after the 1667 earthquake." }
  - { name: Mount Srđ, aka: [Srđ, Dubrovnik Cable Car], is: viewpoint, area: Srđ, at: [42.6495, 18.1115], fame: 5, minutes: 60, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "The town and islands from 400 m", about: "Terraces by a stone cross look straight down into the walls.", tip: "The cable car is quick but dear, and stops in high wind and for part of the winter." }
  - { name: Lokrum Island, aka: [Lokrum], is: nature, area: Lokrum, at: [42.6262, 18.1225], fame: 4, minutes: 180, tags: [nature, beach, history], setting: outdoor, price: 3, hours: "Apr 15-Oct 10:00-17:00; Jun-Aug 09:30-19:00", kids: great,
      why: "Peacocks, pines and a salt pool", about: "Boats from the Old Port serve a ruined monastery, a botanic garden and bathing rocks with ladders." }
  - { name: Rector's Palace, aka: [Knežev dvor], is: palace, area: Old Town, at: [42.6403, 18.1108], fame: 4, minutes: 60, tags: [history, architecture], setting: indoor, price: 2, hours: "09:00-18:00; Nov-Mar 09:00-16:00; Nov-Mar Mo off; Feb 3 off",
      why: "Home of a ruler who served one month", about: "The republic's state rooms, cells and strongboxes around a Gothic and Renaissance court." }
  - { name: Fort Lovrijenac, aka: [Lovrijenac, St Lawrence Fortress], is: castle, area: Pile, at: [42.6407, 18.1043], fame: 4, minutes: 45, tags: [history, views], setting: outdoor, price: 2, hours: "08:00-18:30; Oct 08:00-17:30; Nov-Mar 09:00-15:00", effort: moderate, kids: great,
      why: "The best view of the sea walls", about: "A triangular fort on its own rock, which played the Red Keep in Game of Thrones." }
  - { name: Franciscan Monastery, aka: [Old Pharmacy, Mala braća], is: church, area: Old Town, at: [42.6418, 18.1077], fame: 4, minutes: 40, tags: [history, architecture, religion], setting: indoor, price: 1, hours: "09:00-18:00; Nov-Mar 09:00-14:00",
      why: "A pharmacy dispensing since 1317", about: "Jars and remedies are shown off a cloister whose paired columns are carved with beasts and faces." }
  - { name: Banje Beach, is: beach, area: Ploče, at: [42.6415, 18.1160], fame: 4, minutes: 120, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7",
      why: "A swim in sight of the old harbour", about: "Fine pebbles five minutes from Ploče Gate, half of them taken by a beach club." }
  - { name: Sea kayaking from Pile, is: activity, area: Pile, at: [42.6413, 18.1055], fame: 4, minutes: 180, tags: [adventure, views], setting: outdoor, price: 3, hours: "Apr 15-Oct 09:00-19:30", effort: moderate, book: advised, daylight: true,
      why: "Paddle beneath the ramparts", about: "Guided groups cover about 7 km, passing Lokrum and stopping at the Betina cave beach." }
  - { name: Dubrovnik Cathedral, aka: [Cathedral of the Assumption], is: church, area: Old Town, at: [42.6399, 18.1104], fame: 3, minutes: 30, tags: [religion, art], setting: indoor, price: 1, hours: "09:00-16:00; Su 11:30-16:00", kids: dull,
      why: "A Titian and a saint's golden limbs", about: "The Baroque church's treasury holds the skull, arm and leg of St Blaise." }
  - { name: Old Port and Porporela, is: quarter, area: Old Town, at: [42.6403, 18.1125], fame: 3, minutes: 40, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Benches on a lamplit breakwater", about: "Walk round St John's Fort past the moored boats to the town's courting spot." }
  - { name: Buža Bar, is: nightlife, area: Old Town, at: [42.6388, 18.1090], fame: 3, minutes: 60, tags: [views, nightlife], setting: outdoor, price: 1, hours: "Apr-Oct 10:00-22:00", best: sunset, kids: dull, effort: moderate,
      why: "A drink through a hole in the wall", about: "Bottled beer on ledges above the open sea, signposted only as cold drinks." }
  - { name: Gundulić Square market, aka: [Gundulićeva poljana], is: market, area: Old Town, at: [42.6403, 18.1099], fame: 3, minutes: 25, tags: [food, shopping], setting: outdoor, price: 0, hours: "Mo-Sa 07:00-13:00", best: morning,
      why: "Candied orange peel and dried figs", about: "A few rows of stalls near the foot of the Jesuit Stairs." }
  - { name: War Photo Limited, is: gallery, area: Old Town, at: [42.6417, 18.1087], fame: 3, minutes: 55, tags: [art, history], setting: indoor, price: 2, hours: "May-Sep 10:00-21:00; Apr,Oct We-Mo 10:00-16:00", kids: "no",
      why: "Unsparing photojournalism", about: "A permanent room on the break-up of Yugoslavia, and changing shows from other wars." }
  - { name: Museum of Modern Art, aka: [MOMAD, Umjetnička galerija Dubrovnik], is: gallery, area: Ploče, at: [42.6413, 18.1182], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 09:00-20:00",
      why: "Croatian painters in a shipowner's villa", about: "Portraits by Vlaho Bukovac indoors and bronzes on a seaward terrace." }
  - { name: Maritime Museum, aka: [Pomorski muzej], is: museum, area: Old Town, at: [42.6397, 18.1122], fame: 2, minutes: 45, tags: [history], setting: indoor, price: 2, hours: "Tu,Th-Su 09:00-16:00; Feb 3 off",
      why: "The fleet that paid for the city", about: "Ship models, charts and wreck cargoes on the upper floors of St John's Fort." }
  - { name: Dubrovnik Synagogue, is: synagogue, area: Old Town, at: [42.6414, 18.1101], fame: 2, minutes: 25, tags: [religion, history], setting: indoor, price: 2, hours: "Mo-Fr 10:00-15:00; May-Oct Su-Fr 10:00-18:00", kids: dull,
      why: "A Sephardic prayer room up a side alley", about: "One of Europe's oldest, with Torah scrolls brought by exiles from Spain." }
  - { name: Homeland War Museum, aka: [Fort Imperial], is: museum, area: Srđ, at: [42.6503, 18.1100], fame: 2, minutes: 45, tags: [history], setting: indoor, price: 1, hours: "09:00-16:00; Apr-Oct 09:00-18:00", kids: dull,
      why: "The fort that held out in 1991", about: "Maps, shells and news footage of the siege in damp Napoleonic casemates." }
  - { name: Red History Museum, is: museum, area: Gruž, at: [42.6597, 18.0875], fame: 2, minutes: 75, tags: [history], setting: indoor, price: 2, hours: "Apr-Oct 10:00-18:00",
      why: "Open the drawers of a Yugoslav flat", about: "Daily life and secret policing under socialism, in a former factory." }
  - { name: Sveti Jakov Beach, is: beach, area: Ploče, at: [42.6352, 18.1325], fame: 3, minutes: 140, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: afternoon, effort: moderate,
      why: "The cove that residents prefer", about: "About 160 steps behind a church lead to shingle that keeps the sun until late." }
  - { name: Lapad Bay, aka: [Uvala Lapad, Sunset Beach], is: beach, area: Lapad, at: [42.6553, 18.0700], fame: 3, minutes: 140, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Shallow water at the end of a café walk", about: "An easy family beach, with a level shore path under the pines of Babin Kuk." }
  - { name: Trsteno Arboretum, is: garden, area: Trsteno, at: [42.7130, 17.9765], fame: 2, minutes: 80, tags: [nature, history], setting: outdoor, price: 2, hours: "08:00-16:00; May-Oct 08:00-19:00",
      why: "A nobleman's Renaissance garden", about: "An aqueduct still feeds the Neptune fountain behind a pavilion facing the islands." }
  - { name: Bunić Square, aka: [Bunićeva poljana], is: nightlife, area: Old Town, at: [42.6399, 18.1098], fame: 2, minutes: 70, tags: [nightlife, music], setting: outdoor, price: 1, hours: "19:00-24:00", best: evening,
      why: "Wine and live music behind the dome", about: "Several café-bars merge their tables into one open-air room." }
eateries:
  - { name: Proto, area: Old Town, at: [42.6411, 18.1083], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "Mar-Dec 11:00-23:00", book: advised, why: "Adriatic fish since 1886" }
  - { name: Kamenice, area: Old Town, at: [42.6401, 18.1098], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Apr-Oct 11:00-22:00", why: "Fried squid on the market square" }
  - { name: Kopun, area: Old Town, at: [42.6394, 18.1095], cuisine: [croatian], price: 3, serves: [lunch, dinner], hours: "Mar-Nov 11:00-22:30", why: "Capon with honey and bitter orange" }
  - { name: Taj Mahal, area: Old Town, at: [42.6404, 18.1088], cuisine: [bosnian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-23:00", book: advised, why: "Bosnian grills, despite the name" }
  - { name: Nishta, area: Old Town, at: [42.6419, 18.1086], cuisine: [vegan], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "Mar-Nov Mo-Sa 11:30-22:00", book: advised, why: "Inventive vegan plates on Prijeko" }
  - { name: Barba, area: Old Town, at: [42.6416, 18.1099], cuisine: [seafood, street-food], price: 1, serves: [lunch, dinner], hours: "Apr-Oct 11:00-22:00", why: "Octopus burgers to eat on the steps" }
  - { name: Gradska Kavana Arsenal, area: Old Town, at: [42.6407, 18.1108], cuisine: [croatian, cafe], price: 3, serves: [breakfast, lunch, dinner], hours: "08:00-23:00", why: "The town café, in the old shipyard" }
  - { name: Lady Pi-Pi, area: Old Town, at: [42.6425, 18.1090], cuisine: [grill], price: 2, serves: [lunch, dinner], hours: "May-Sep 12:00-15:00,18:00-22:00", why: "A wood grill at the top of the stairs" }
  - { name: Mea Culpa, area: Old Town, at: [42.6409, 18.1078], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-23:00", kids: great, why: "Big pizzas in a back lane" }
  - { name: Dolce Vita, area: Old Town, at: [42.6415, 18.1090], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "Apr-Oct 11:00-22:00", kids: great, why: "Bitter-orange ice cream and pancakes" }
  - { name: Restaurant 360, area: Old Town, at: [42.6416, 18.1116], cuisine: [mediterranean], price: 4, serves: [dinner], hours: "Apr-Oct Tu-Su 18:30-22:30", book: required, kids: "no", why: "Fine dining on a gun platform" }
  - { name: Nautika, area: Pile, at: [42.6417, 18.1057], cuisine: [seafood], price: 4, serves: [dinner], hours: "Apr-Oct 18:00-23:00", book: required, kids: dull, why: "White linen between two fortresses" }
  - { name: Dubravka 1836, area: Pile, at: [42.6415, 18.1061], cuisine: [mediterranean], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:30", why: "All-day terrace beside the moat" }
  - { name: Panorama, area: Srđ, at: [42.6494, 18.1117], cuisine: [mediterranean], price: 3, serves: [lunch, dinner], hours: "Apr-Oct 11:00-21:00", book: advised, why: "Tables at the top of the cable car" }
  - { name: Pantarul, area: Lapad, at: [42.6540, 18.0755], cuisine: [croatian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:00-16:00,18:00-23:00; Jan off", book: advised, why: "Seasonal cooking with a local following" }
  - { name: Orsan, area: Lapad, at: [42.6585, 18.0790], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-23:00", why: "Black risotto at the yacht club" }
  - { name: Glorijet, area: Gruž, at: [42.6548, 18.0905], cuisine: [seafood, croatian], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 11:00-22:00", why: "A tavern a few doors from the fish stalls" }
  - { name: Konoba Dubrava, area: Srđ, at: [42.6445, 18.1295], cuisine: [croatian], price: 3, serves: [lunch, dinner], hours: "Apr-Oct 12:00-22:00", book: advised, why: "Peka from the hearth in Bosanka" }
dayTrips:
  - name: Lopud
    aka: [Elaphiti Islands]
    at: [42.6880, 17.9430]
    by: ferry
    minutes: 80
    around: taxi
    how: "The Jadrolinija boat from Gruž takes about an hour, all year. Golf buggies serve as taxis in summer."
    about: "A car-free island of sea captains' houses, with a rare sandy beach."
    sights:
      - { name: Šunj Beach, is: beach, at: [42.6805, 17.9540], fame: 4, minutes: 160, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
          why: "Real sand, shallow for 100 metres", about: "A 25-minute walk over the wooded hill from the quay." }
      - { name: Lopud village, is: quarter, at: [42.6895, 17.9415], fame: 3, minutes: 70, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7",
          why: "A waterfront of walled gardens", about: "Stone houses curve from a fortified monastery to a park of tall palms." }
  - name: Ston
    at: [42.8390, 17.6965]
    by: bus
    minutes: 85
    around: taxi
    how: "Only a few buses run each day, so a hire car or a tour is easier."
    about: "The republic's salt town, guarded by a wall across the Pelješac peninsula."
    sights:
      - { name: Walls of Ston, is: landmark, at: [42.8397, 17.6965], fame: 3, minutes: 80, tags: [history, views], setting: outdoor, price: 2, hours: "08:00-17:30; Nov-Mar 09:00-15:00", effort: hard,
          why: "Over the hill on a medieval rampart", about: "Steep steps follow the fourteenth-century line from Ston to Mali Ston." }
      - { name: Ston salt pans, aka: [Solana Ston], is: landmark, at: [42.8365, 17.6960], fame: 2, minutes: 35, tags: [history, food], setting: outdoor, price: 2, hours: "May-Oct 10:00-17:00",
          why: "Salt still shovelled by hand", about: "Shallow basins, named after saints, that once gave the republic a third of its income." }
    eateries:
      - { name: Kapetanova Kuća, at: [42.8465, 17.7050], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", why: "Oysters within sight of their beds" }
  - name: Cavtat
    at: [42.5815, 18.2175]
    by: bus
    minutes: 45
    how: "Bus 10 runs about hourly, and in summer boats go from the Old Port."
    about: "A small harbour town on the site of ancient Epidaurum."
    sights:
      - { name: Cavtat waterfront, is: quarter, at: [42.5820, 18.2165], fame: 3, minutes: 100, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7",
          why: "Palms, yachts and a path to swim from", about: "The quay continues round the pine-covered Rat peninsula." }
      - { name: Bukovac House, is: gallery, at: [42.5828, 18.2170], fame: 2, minutes: 45, tags: [art], setting: indoor, price: 1, hours: "Tu-Sa 09:00-17:00",
          why: "Walls painted by a teenage prodigy", about: "The birthplace and studio of the portraitist Vlaho Bukovac." }
      - { name: Račić Mausoleum, is: landmark, at: [42.5845, 18.2150], fame: 2, minutes: 30, tags: [art, views], setting: mixed, price: 1, hours: "Apr-Oct Mo-Sa 10:00-17:00", effort: moderate,
          why: "Meštrović's angels in white stone", about: "A shipping family's domed tomb in the hilltop cemetery." }
    eateries:
      - { name: Bugenvila, at: [42.5818, 18.2172], cuisine: [mediterranean], price: 3, serves: [lunch, dinner], hours: "Apr-Oct Tu-Su 12:00-16:00,18:30-22:00", why: "Modern plates on the harbour front" }
