name: Naples
aka: [Napoli, Neapel, Nápoles]
depth: full
country: IT
region: europe
timeZone: Europe/Rome
at: [40.8455, 14.2510]
categories: [city]
tagline: Pizza and baroque under Vesuvius
expect: >-
  Naples still lives on its Greek street grid, with Roman markets below the churches and washing strung above.
  It is loud, scruffy and cheap to eat in, and Pompeii and Capri are each about an hour away.
  Scooters use every alley, and phones and watches need care near the station and on the Circumvesuviana.
  The big museums close on Tuesday or Wednesday rather than Monday.
highlights:
  - A margherita straight from a wood oven
  - The Veiled Christ in the Sansevero Chapel
  - Greek quarries forty metres below the street
  - The bay from the walls of Sant'Elmo
  - A day in the streets of Pompeii
bestMonths: [4, 5, 6, 9, 10]
nights: [3, 5]
climate:
  highC: [13, 14, 16, 19, 24, 28, 31, 31, 27, 23, 18, 14]
  lowC: [5, 5, 7, 10, 14, 18, 21, 21, 18, 14, 10, 6]
  rainDays: [9, 9, 9, 8, 6, 3, 2, 3, 6, 8, 11, 10]
closingDays: Jan 1,Dec 25 off
transport:
  mode: metro
  kmh: 19
  accessMinutes: 15
  advice: >-
    Walk the old centre, use metro line 1 for the station and the port, and take a funicular up to Vomero.
    Bank cards work at their gates. Buses are slow and crowded.
    In a taxi, ask for the fixed fare before setting off.
  links:
    - [Vomero, Centro Storico, metro, 30]
    - [Vomero, Toledo, cable-car, 25]
    - [Vomero, Chiaia, cable-car, 30]
    - [Vomero, Sanità, metro, 35]
    - [Capodimonte, Centro Storico, bus, 30]
    - [Capodimonte, Toledo, bus, 35]
    - [Capodimonte, Sanità, walk, 20]
    - [Capodimonte, Vomero, taxi, 25]
    - [Posillipo, Chiaia, bus, 35]
    - [Posillipo, Toledo, bus, 50]
    - [Posillipo, Centro Storico, taxi, 35]
    - [Posillipo, Vomero, taxi, 25]
    - [Pietrarsa, Centro Storico, train, 40]
    - [Pietrarsa, Toledo, train, 45]
areas:
  - { name: Centro Storico, aka: [Old Town, Decumani], at: [40.8497, 14.2560], stay: true,
      about: "Three long, dark, ancient streets packed with churches and pizzerias." }
  - { name: Toledo, aka: [Quartieri Spagnoli, San Ferdinando], at: [40.8395, 14.2490], stay: true,
      about: "The main shopping street and the royal quarter, near the ferries." }
  - { name: Chiaia, aka: [Santa Lucia, Lungomare], at: [40.8330, 14.2410], stay: true,
      about: "The smart seafront district, calmer than the rest." }
  - { name: Vomero, at: [40.8435, 14.2350],
      about: "A middle-class hilltop served by three funiculars." }
  - { name: Sanità, aka: [Rione Sanità], at: [40.8585, 14.2500],
      about: "A working quarter in a valley of ancient burial caves." }
  - { name: Capodimonte, at: [40.8670, 14.2500],
      about: "The Bourbons' hunting hill north of the centre." }
  - { name: Posillipo, at: [40.8000, 14.1850],
      about: "A headland of villas closing the west side of the bay." }
  - { name: Pietrarsa, at: [40.8215, 14.3205],
      about: "A seaside halt on Italy's first railway." }
hubs:
  - { name: Naples Airport, aka: [Capodichino], is: airport, code: NAP, at: [40.8780, 14.2828], by: bus, minutes: 40,
      how: "The Alibus stops at the central station and the port, both on metro line 1." }
  - { name: Napoli Centrale, aka: [Piazza Garibaldi], is: station, at: [40.8528, 14.2722], by: metro, minutes: 20,
      how: "Take line 1 from Garibaldi, under the square, to Toledo or Dante." }
  - { name: Molo Beverello, is: port, at: [40.8375, 14.2548], by: walk, minutes: 18,
      how: "Fast boats from the islands land below Castel Nuovo, beside Municipio metro." }
dishes:
  - { name: pizza margherita, for: meal, diets: [vegetarian], about: "Soft, wet in the middle and baked for about a minute." }
  - { name: pasta alla genovese, for: meal, about: "Broken ziti in a sauce of beef and onions cooked for hours, local despite its name." }
  - { name: spaghetti alle vongole, for: meal, about: "Clams, garlic and oil, sometimes with a few small tomatoes." }
  - { name: pizza fritta, for: snack, about: "A deep-fried pocket of ricotta, smoked cheese and pork scraps." }
  - { name: a sfogliatella, for: snack, about: "A shell of crackling lard pastry round ricotta and candied orange." }
  - { name: babà, for: snack, diets: [vegetarian], about: "A yeast sponge soaked in rum syrup." }
sights:
  - { name: National Archaeological Museum, aka: [MANN, Museo Archeologico Nazionale di Napoli], is: museum, area: Centro Storico, at: [40.8533, 14.2505], fame: 5, minutes: 160, tags: [history, art], setting: indoor, price: 2, hours: "We-Mo 09:00-19:30",
      why: "The best of what Pompeii gave up", about: "Mosaics, frescoes and bronzes from the buried towns are shown above the colossal Farnese marbles." }
  - { name: Spaccanapoli, aka: [Via Benedetto Croce], is: quarter, area: Centro Storico, at: [40.8485, 14.2550], fame: 5, minutes: 70, tags: [local-life, history, food], setting: outdoor, price: 0, hours: "24/7",
      why: "The straight cut through the old city", about: "A Greek street barely six metres wide runs past shrines, obelisks and fry shops." }
  - { name: Sansevero Chapel, aka: [Cappella Sansevero, Veiled Christ], is: museum, area: Centro Storico, at: [40.8493, 14.2549], fame: 5, minutes: 45, tags: [art], setting: indoor, price: 2, hours: "We-Mo 09:00-19:00", book: required,
      why: "A shroud carved from marble", about: "Sanmartino's Christ of 1753 lies in an inventor prince's chapel, above two skeletons wired with model arteries.", tip: "Timed tickets go weeks ahead." }
  - { name: Naples Underground, aka: [Napoli Sotterranea], is: activity, area: Centro Storico, at: [40.8513, 14.2567], fame: 4, minutes: 110, tags: [history, adventure], setting: indoor, price: 2, hours: "10:00-11:50,12:00-13:50,14:00-15:50,16:00-17:50", kids: great, effort: moderate, book: advised,
      why: "Cisterns that became bomb shelters", about: "Guides lead down 136 steps into Greek quarries, with one very tight passage that can be skipped." }
  - { name: Naples Cathedral, aka: [Duomo di Napoli], is: church, area: Centro Storico, at: [40.8525, 14.2592], fame: 4, minutes: 45, tags: [religion, art], setting: indoor, price: 0, hours: "Mo-Sa 08:30-13:00,15:00-18:30; Su 16:30-18:30",
      why: "Where San Gennaro's blood is kept", about: "Silver busts crowd the saint's chapel, and a side door leads to a 4th-century basilica." }
  - { name: Santa Chiara cloister, aka: [Santa Chiara], is: church, area: Centro Storico, at: [40.8465, 14.2530], fame: 4, minutes: 55, tags: [art, religion], setting: mixed, price: 1, hours: "Mo-Sa 09:30-17:00; Su 10:00-14:00",
      why: "Majolica pillars among citrus trees", about: "The nuns' garden was tiled in the 1740s with vines and cheerfully worldly scenes." }
  - { name: Piazza del Plebiscito, is: square, area: Toledo, at: [40.8359, 14.2486], fame: 4, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The one big open space in town", about: "A curved colonnade and a copy of the Pantheon face statues of eight kings." }
  - { name: Castel Sant'Elmo, is: castle, area: Vomero, at: [40.8438, 14.2390], fame: 4, minutes: 65, tags: [views, history], setting: outdoor, price: 1, hours: "08:30-18:30", best: sunset, kids: great,
      why: "City, bay and volcano from the walls", about: "A star-shaped fort cut partly from the hill, with a lift to its rampart walk." }
  - { name: Spanish Quarter, aka: [Quartieri Spagnoli, Maradona mural], is: quarter, area: Toledo, at: [40.8415, 14.2460], fame: 4, minutes: 55, tags: [local-life, sport], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Laundry lines and a Maradona shrine", about: "A steep grid built for Spanish troops, where the footballer's mural on Via de Deo draws pilgrims." }
  - { name: Lungomare, aka: [Via Partenope, Borgo Marinari, Castel dell'Ovo], is: viewpoint, area: Chiaia, at: [40.8300, 14.2470], fame: 4, minutes: 60, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "The evening walk facing Capri", about: "The seafront passes the causeway to a fishing harbour under the walls of Castel dell'Ovo." }
  - { name: Via San Gregorio Armeno, is: shop, area: Centro Storico, at: [40.8502, 14.2578], fame: 4, minutes: 30, tags: [shopping, art], setting: outdoor, price: 0, hours: "09:30-19:30", kids: great,
      why: "Nativity figures all year round", about: "Crib makers sell shepherds alongside politicians and pizza cooks, in a lane that jams solid in December." }
  - { name: Capodimonte Museum, aka: [Museo di Capodimonte], is: gallery, area: Capodimonte, at: [40.8670, 14.2505], fame: 4, minutes: 135, tags: [art], setting: indoor, price: 2, hours: "Th-Tu 08:30-19:30", kids: dull,
      why: "Farnese Titians in a hilltop palace", about: "The royal picture collection runs from Masaccio to Artemisia Gentileschi, though rooms close in turn for works." }
  - { name: Catacombs of San Gennaro, is: ruins, area: Capodimonte, at: [40.8651, 14.2472], fame: 4, minutes: 70, tags: [history, religion], setting: indoor, price: 2, hours: "Th-Tu 10:00-17:00", effort: moderate, book: required,
      why: "Early Christian halls cut in tuff", about: "Young people from the Sanità guide visitors through two lofty levels of painted tombs.", tip: "Keep the ticket, which also admits you to San Gaudioso." }
  - { name: Royal Palace of Naples, aka: [Palazzo Reale], is: palace, area: Toledo, at: [40.8362, 14.2494], fame: 3, minutes: 80, tags: [history, architecture], setting: indoor, price: 2, hours: "Th-Tu 09:00-19:00",
      why: "A staircase fit for the Bourbons", about: "Thirty state rooms include the throne room and a private theatre with papier-mâché statues." }
  - { name: Teatro di San Carlo, is: landmark, area: Toledo, at: [40.8375, 14.2496], fame: 3, minutes: 45, tags: [music, architecture], setting: indoor, price: 1, hours: "10:30-13:00,14:30-17:00; Aug off", book: advised,
      why: "An opera house in use since 1737", about: "Guided visits fit round rehearsals and take in six tiers of boxes, each with a mirror aimed at the king's." }
  - { name: Certosa di San Martino, is: museum, area: Vomero, at: [40.8435, 14.2412], fame: 3, minutes: 100, tags: [art, views, religion], setting: mixed, price: 1, hours: "Th-Tu 09:00-17:00",
      why: "Monks' baroque with hanging gardens", about: "The charterhouse has an inlaid marble church, a skull-topped cloister and an enormous crib." }
  - { name: Galleria Umberto I, is: landmark, area: Toledo, at: [40.8385, 14.2494], fame: 3, minutes: 15, tags: [architecture], setting: indoor, price: 0, hours: "24/7",
      why: "Iron and glass over a zodiac floor", about: "The arcade was part of the rebuilding that followed the cholera of 1884." }
  - { name: Castel Nuovo, aka: [Maschio Angioino], is: castle, area: Toledo, at: [40.8385, 14.2522], fame: 3, minutes: 55, tags: [history, architecture], setting: mixed, price: 2, hours: "Mo-Sa 09:00-17:30",
      why: "A white arch between black towers", about: "The harbour castle's best parts are its Renaissance gate and the star vault of the Barons' Hall." }
  - { name: Pio Monte della Misericordia, is: gallery, area: Centro Storico, at: [40.8517, 14.2605], fame: 3, minutes: 40, tags: [art], setting: indoor, price: 2, hours: "Mo-Sa 10:00-18:00; Su 09:00-14:00",
      why: "A Caravaggio over its original altar", about: "The Seven Works of Mercy packs all seven into one Neapolitan street corner at night." }
  - { name: Gesù Nuovo, is: church, area: Centro Storico, at: [40.8474, 14.2519], fame: 3, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 08:00-12:30,16:00-19:00; Su 16:00-18:00",
      why: "Studded stone outside, marble within", about: "The Jesuits kept a palace's diamond-point front, and a side room is lined with silver thank-offerings." }
  - { name: Bourbon Tunnel, aka: [Galleria Borbonica], is: activity, area: Toledo, at: [40.8355, 14.2462], fame: 3, minutes: 80, tags: [history, adventure], setting: indoor, price: 2, hours: "Fr-Su 10:00-11:20,12:00-13:20,15:00-16:20,17:00-18:20", kids: great, effort: moderate, book: advised,
      why: "A king's escape route full of old cars", about: "Dug in the 1850s, it later served as an air-raid shelter and a police pound." }
  - { name: San Lorenzo Maggiore, aka: [Neapolis Sotterrata], is: ruins, area: Centro Storico, at: [40.8509, 14.2580], fame: 3, minutes: 55, tags: [history], setting: indoor, price: 1, hours: "09:30-17:30",
      why: "A Roman shopping street under a church", about: "Stairs from the cloister reach a bakery, a laundry and market stalls sealed by a mudslide." }
  - { name: Pignasecca market, aka: [La Pignasecca], is: market, area: Toledo, at: [40.8458, 14.2475], fame: 3, minutes: 40, tags: [food, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 08:00-14:00", best: morning,
      why: "Squirting clams and curtains of tripe", about: "The oldest street market in the city fills the way to Montesanto station." }
  - { name: Toledo metro station, is: landmark, area: Toledo, at: [40.8425, 14.2490], fame: 3, minutes: 15, tags: [art, architecture], setting: indoor, price: 1, hours: "06:30-22:30",
      why: "Escalators through a blue mosaic sea", about: "A cone of light drops nearly 40 metres from the street, all for the price of a metro ticket." }
  - { name: Via Vergini, aka: [Palazzo dello Spagnolo, Rione Sanità], is: quarter, area: Sanità, at: [40.8565, 14.2543], fame: 3, minutes: 55, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "24/7", best: morning, daylight: true,
      why: "Market stalls and theatrical staircases", about: "The way into the Sanità passes two courtyards with Sanfelice's open, winged stairs." }
  - { name: Catacombs of San Gaudioso, is: ruins, area: Sanità, at: [40.8596, 14.2490], fame: 2, minutes: 60, tags: [history, religion], setting: indoor, price: 2, hours: "Th-Tu 10:00-17:00", book: advised,
      why: "Real skulls on painted skeletons", about: "Nobles paid to be walled into the galleries beneath Santa Maria della Sanità." }
  - { name: Capodimonte Park, aka: [Real Bosco di Capodimonte], is: park, area: Capodimonte, at: [40.8695, 14.2520], fame: 3, minutes: 60, tags: [nature, views], setting: outdoor, price: 0, hours: "07:30-17:00; Apr-Sep 07:30-19:30", kids: great,
      why: "Grass and quiet, both rare here", about: "Avenues of holm oak fan out through the old royal woods." }
  - { name: Gallerie d'Italia Naples, is: gallery, area: Toledo, at: [40.8405, 14.2488], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-19:00",
      why: "Caravaggio's last picture", about: "The former Banco di Napoli owns the Martyrdom of St Ursula, along with Greek vases and views of the bay." }
  - { name: Treasure of San Gennaro, aka: [Museo del Tesoro di San Gennaro], is: museum, area: Centro Storico, at: [40.8521, 14.2596], fame: 2, minutes: 45, tags: [religion, art], setting: indoor, price: 2, hours: "09:30-18:00",
      why: "A mitre set with thousands of gems", about: "Seven centuries of gifts to the patron saint belong to the citizens and not to the Church." }
  - { name: Madre, aka: [Museo Madre], is: gallery, area: Centro Storico, at: [40.8551, 14.2585], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "We-Mo 10:00-19:30",
      why: "A room each for Kapoor and Clemente", about: "Contemporary artists made permanent works for the first floor of this old palazzo." }
  - { name: Piazza Bellini, is: nightlife, area: Centro Storico, at: [40.8500, 14.2520], fame: 3, minutes: 75, tags: [nightlife, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A spritz beside the Greek walls", about: "Students and musicians from the conservatory fill the square round a pit of ancient masonry." }
  - { name: Chiaia bars, aka: [Baretti di Chiaia], is: nightlife, area: Chiaia, at: [40.8352, 14.2400], fame: 2, minutes: 80, tags: [nightlife], setting: mixed, price: 0, hours: "19:00-01:00", best: evening, kids: no,
      why: "Dressed-up drinking in narrow lanes", about: "Small wine and cocktail bars cluster round Vico Belledonne and Via Bisignano." }
  - { name: Villa Floridiana, is: park, area: Vomero, at: [40.8415, 14.2300], fame: 2, minutes: 45, tags: [nature, views], setting: outdoor, price: 0, hours: "We-Mo 08:30-16:30",
      why: "Shady paths to a sea terrace", about: "Ferdinand I gave this wooded estate to his second wife." }
  - { name: Naples Aquarium, aka: [Stazione Zoologica Anton Dohrn], is: aquarium, area: Chiaia, at: [40.8326, 14.2360], fame: 2, minutes: 45, tags: [animals, science], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:00", kids: great,
      why: "The bay's creatures in tanks from 1874", about: "A small research aquarium in the Villa Comunale, lined with volcanic rock." }
  - { name: Parco Virgiliano, is: viewpoint, area: Posillipo, at: [40.7995, 14.1800], fame: 2, minutes: 55, tags: [views, nature], setting: outdoor, price: 0, hours: "08:00-20:00", best: sunset,
      why: "Two gulfs and three islands", about: "Clifftop terraces look down on Nisida and out to Ischia, Procida and Capri." }
  - { name: Pietrarsa Railway Museum, aka: [Museo Nazionale Ferroviario di Pietrarsa], is: museum, area: Pietrarsa, at: [40.8213, 14.3205], fame: 2, minutes: 110, tags: [science, history], setting: indoor, price: 1, hours: "Fr-Su 09:30-17:00", kids: great,
      why: "Steam engines on the shore", about: "The Bourbon locomotive works holds dozens of engines and a gilded royal carriage." }
  - { name: San Domenico Maggiore, is: church, area: Centro Storico, at: [40.8487, 14.2544], fame: 2, minutes: 35, tags: [religion, history], setting: indoor, price: 0, hours: "Mo-Sa 10:00-18:00; Su 13:00-18:00",
      why: "Royal coffins on a sacristy shelf", about: "Thomas Aquinas taught at this friary, where the Aragonese court lies in velvet-covered chests." }
  - { name: Sant'Anna dei Lombardi, is: church, area: Centro Storico, at: [40.8450, 14.2505], fame: 2, minutes: 35, tags: [art], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:30",
      why: "A pocket of Renaissance Florence", about: "Vasari frescoed the old refectory, and life-size terracotta mourners kneel in a side chapel." }
  - { name: Donnaregina, aka: [Museo Diocesano di Napoli], is: museum, area: Centro Storico, at: [40.8542, 14.2590], fame: 2, minutes: 60, tags: [art, religion], setting: indoor, price: 1, hours: "Mo,We-Sa 09:30-16:30; Su 09:30-14:00", kids: dull,
      why: "Two convent churches back to back", about: "The Gothic one has a nuns' loft of 14th-century frescoes turned red by fire." }
  - { name: Porta Nolana market, is: market, area: Centro Storico, at: [40.8490, 14.2680], fame: 2, minutes: 35, tags: [food, local-life], setting: outdoor, price: 0, hours: "08:00-13:30", best: morning,
      why: "The fish market at full volume", about: "Tubs of octopus and eels line rough streets inside a 15th-century gate." }
eateries:
  - { name: L'Antica Pizzeria da Michele, aka: [Da Michele], area: Centro Storico, at: [40.8498, 14.2633], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-22:30",
      why: "Pizza wider than the plate, since 1870", tip: "Take a numbered ticket at the door and expect a long wait." }
  - { name: Sorbillo, aka: [Gino e Toto Sorbillo], area: Centro Storico, at: [40.8504, 14.2553], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:00-15:30,19:00-23:00", kids: great,
      why: "The busiest oven on Via dei Tribunali" }
  - { name: Di Matteo, area: Centro Storico, at: [40.8513, 14.2580], cuisine: [pizza], price: 1, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "Mo-Sa 10:00-23:00",
      why: "Fried pasta cakes at the street counter" }
  - { name: Tandem, area: Centro Storico, at: [40.8483, 14.2563], cuisine: [neapolitan], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-15:30,19:00-23:00", book: advised,
      why: "Slow ragù with bread to mop it" }
  - { name: Scaturchio, area: Centro Storico, at: [40.8483, 14.2550], cuisine: [bakery], price: 1, serves: [breakfast, snack], hours: "08:00-20:00",
      why: "Babà and chocolate medallions" }
  - { name: Mimì alla Ferrovia, area: Centro Storico, at: [40.8540, 14.2678], cuisine: [neapolitan], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:30-15:30,19:30-23:00", book: advised,
      why: "Stuffed peppers and old-school waiters" }
  - { name: Sfogliatelle Attanasio, area: Centro Storico, at: [40.8537, 14.2688], cuisine: [bakery], price: 1, serves: [breakfast, snack], hours: "Tu-Su 06:30-19:30",
      why: "Pastry shells too hot to hold" }
  - { name: Starita, area: Sanità, at: [40.8560, 14.2463], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:00-15:30,19:00-23:30", kids: great,
      why: "Montanara, fried and then baked" }
  - { name: Concettina ai Tre Santi, area: Sanità, at: [40.8582, 14.2527], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "We-Sa 12:00-23:00; Su 12:00-16:00",
      why: "The Sanità's inventive pizzeria" }
  - { name: Gran Caffè Gambrinus, area: Toledo, at: [40.8369, 14.2484], cuisine: [cafe], price: 2, serves: [breakfast, snack, drinks], hours: "07:00-23:00",
      why: "Espresso in belle époque rooms" }
  - { name: Hosteria Toledo, area: Toledo, at: [40.8408, 14.2478], cuisine: [neapolitan], price: 2, serves: [lunch, dinner], hours: "We-Mo 13:00-15:30,19:00-23:00",
      why: "Genovese from a family kitchen of 1951" }
  - { name: Pizzeria Brandi, area: Toledo, at: [40.8369, 14.2468], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:30-15:30,19:30-23:00",
      why: "Claims to have named the margherita" }
  - { name: Pescheria Azzurra, area: Toledo, at: [40.8462, 14.2470], cuisine: [seafood], price: 1, serves: [lunch], hours: "Tu-Su 11:30-16:00",
      why: "A fishmonger that fries its own" }
  - { name: Umberto, area: Chiaia, at: [40.8352, 14.2412], cuisine: [neapolitan, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian, gluten-free], hours: "Tu-Su 12:30-15:30,19:30-23:00",
      why: "Old recipes, with a coeliac menu" }
  - { name: Osteria della Mattonella, area: Chiaia, at: [40.8358, 14.2447], cuisine: [neapolitan], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 13:00-15:00,19:30-23:00; Su 13:00-15:00",
      why: "One tiled room, a few daily pots" }
  - { name: Zi Teresa, area: Chiaia, at: [40.8297, 14.2483], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:30-15:30,19:30-23:00; Su 12:30-15:30",
      why: "Clam spaghetti beside the moorings" }
  - { name: Friggitoria Vomero, area: Vomero, at: [40.8432, 14.2323], cuisine: [street-food], price: 1, serves: [lunch, snack], diets: [vegetarian], hours: "Mo-Sa 09:30-14:30,17:00-21:30",
      why: "Fritters by the piece near the funicular" }
  - { name: Pizzeria Gorizia 1916, area: Vomero, at: [40.8433, 14.2315], cuisine: [pizza, neapolitan], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:30-15:30,19:00-23:30",
      why: "The hill's oldest pizzeria" }
dayTrips:
  - name: Pompeii
    aka: [Pompei]
    at: [40.7485, 14.4820]
    by: train
    minutes: 60
    how: "Take a Sorrento-bound Circumvesuviana train from Garibaldi to Pompei Scavi, opposite the Porta Marina gate."
    about: "The Roman town buried by Vesuvius in AD 79."
    sights:
      - { name: Pompeii ruins, aka: [Pompeii, Scavi di Pompei], is: ruins, at: [40.7485, 14.4830], fame: 5, minutes: 240, tags: [history, art], setting: outdoor, price: 2, hours: "09:00-17:00; Apr-Oct 14 09:00-19:00", best: morning, effort: moderate, book: required,
          why: "A whole Roman town to walk through", about: "Baths, snack bars and painted houses line rutted streets from the forum to the amphitheatre.", tip: "Daily numbers are capped and tickets are named. There is little shade, but the street fountains are drinkable." }
      - { name: Villa of the Mysteries, aka: [Villa dei Misteri], is: ruins, at: [40.7537, 14.4775], fame: 3, minutes: 45, tags: [art, history], setting: mixed, price: 1, hours: "09:30-16:00; Apr-Oct 14 09:30-18:00",
          why: "A secret rite painted on red walls", about: "This country house outside the walls needs the extended Pompeii ticket and lies beside an exit, so leave it until last." }
  - name: Capri
    at: [40.5508, 14.2430]
    by: ferry
    minutes: 95
    how: "Fast boats from Molo Beverello take 50 minutes, then a funicular climbs to the town. Rough seas cancel sailings."
    about: "A limestone island of cliffs and villas, crowded in summer and half shut in winter."
    sights:
      - { name: Monte Solaro chairlift, is: ride, at: [40.5553, 14.2213], fame: 4, minutes: 80, tags: [views, nature], setting: outdoor, price: 2, hours: "Mar-Oct 09:30-16:00",
          why: "Dangle to the island's summit", about: "Single seats rise from Anacapri over vegetable plots to 589 metres." }
      - { name: Villa San Michele, is: garden, at: [40.5573, 14.2250], fame: 3, minutes: 55, tags: [views, art], setting: mixed, price: 2, hours: "09:00-15:30; Apr-Oct 09:00-17:00",
          why: "A Swedish doctor's clifftop pergola", about: "Axel Munthe set Roman fragments and a granite sphinx above the harbour." }
      - { name: Gardens of Augustus, aka: [Giardini di Augusto], is: garden, at: [40.5473, 14.2432], fame: 4, minutes: 50, tags: [views], setting: outdoor, price: 1, hours: "09:30-16:00",
          why: "The Faraglioni stacks from above", about: "Flower terraces ten minutes from the Piazzetta hang over the hairpins of Via Krupp." }
  - name: Herculaneum and Vesuvius
    aka: [Ercolano]
    at: [40.8090, 14.3550]
    by: train
    minutes: 45
    how: "The Circumvesuviana stops at Ercolano Scavi, where shuttle buses leave for the volcano."
    about: "A smaller, better-preserved Roman town and the crater that buried it."
    sights:
      - { name: Herculaneum ruins, aka: [Herculaneum], is: ruins, at: [40.8060, 14.3482], fame: 4, minutes: 140, tags: [history, art], setting: outdoor, price: 2, hours: "08:30-17:00; Mar 16-Oct 14 08:30-19:30",
          why: "Roman houses with their upper floors", about: "Volcanic flows preserved beams, beds and mosaics, and the people who sheltered in the boat sheds." }
      - { name: Vesuvius crater, aka: [Mount Vesuvius, Gran Cono], is: hike, at: [40.8275, 14.4265], fame: 4, minutes: 110, tags: [nature, views, adventure], setting: outdoor, price: 2, hours: "09:00-15:00; Apr-Sep 09:00-17:00", effort: hard, book: required,
          why: "Look into a live volcano", about: "A cinder track climbs for half an hour to the rim, and closes in bad weather.", tip: "Tickets are sold only online, and there is almost no signal at the gate." }
