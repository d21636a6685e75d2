name: Amalfi Coast
aka: [Costiera Amalfitana, Amalfi, Positano, Ravello]
depth: full
country: IT
region: europe
timeZone: Europe/Rome
at: [40.6340, 14.6026]
categories: [beach]
rhythm: beach
tagline: Lemon terraces above a steep blue sea
expect: >-
  A dozen small towns cling to a mountain wall, joined by one narrow road, by ferries and by thousands of steps.
  Amalfi is the most practical base, Positano the most photographed and Ravello the calmest.
  Beaches are small, pebbly and largely let out as sunbeds. From May to September prices are very high and buses often pass by full.
  Between November and Easter most hotels, restaurants and boats stop.
highlights: [Arriving at Positano by sea, The terrace of busts at Villa Cimbrone, Walking the Path of the Gods, Lemon cake below the cathedral steps]
bestMonths: [4, 5, 6, 9, 10]
nights: [4, 7]
climate:
  highC: [13, 14, 16, 19, 23, 27, 30, 30, 27, 23, 18, 14]
  lowC: [7, 7, 9, 11, 15, 19, 21, 22, 19, 15, 11, 8]
  rainDays: [10, 9, 9, 9, 6, 3, 2, 3, 6, 8, 11, 11]
closingDays: Dec 25 off
transport:
  mode: bus
  kmh: 18
  accessMinutes: 16
  advice: >-
    From April to October take the ferry wherever one goes. SITA buses run all year from Amalfi; buy tickets at a tobacconist first.
    Taxis are extremely dear, and a car is a burden, with scarce parking and alternate number-plate bans on peak days.
  links: [[Amalfi, Ravello, bus, 40], [Amalfi, Positano, bus, 60], [Amalfi, Agerola, bus, 60], [Amalfi, Praiano, bus, 40], [Amalfi, Vietri and Cetara, bus, 65],
    [Ravello, Positano, bus, 105], [Ravello, Praiano, bus, 80], [Ravello, Agerola, bus, 100], [Ravello, Minori and Maiori, bus, 55], [Ravello, Vietri and Cetara, bus, 100],
    [Agerola, Positano, bus, 110], [Agerola, Praiano, bus, 85], [Agerola, Minori and Maiori, bus, 90], [Agerola, Vietri and Cetara, bus, 130],
    [Positano, Minori and Maiori, bus, 90], [Positano, Vietri and Cetara, bus, 130], [Praiano, Minori and Maiori, bus, 70], [Praiano, Vietri and Cetara, bus, 110]]
areas:
  - { name: Amalfi, aka: [Atrani], at: [40.6345, 14.6030], stay: true, about: "The old sea republic, where every bus and ferry route meets." }
  - { name: Positano, at: [40.6285, 14.4860], stay: true, about: "A near-vertical resort of boutiques and stairways." }
  - { name: Ravello, at: [40.6490, 14.6118], stay: true, about: "Villas and gardens on a spur 350 m above the water." }
  - { name: Praiano, aka: [Furore, Conca dei Marini], at: [40.6130, 14.5400], stay: true, about: "Scattered houses and narrow inlets between the two famous towns." }
  - { name: Minori and Maiori, at: [40.6495, 14.6340], stay: true, about: "Flatter, cheaper neighbours where Italian families holiday." }
  - { name: Vietri and Cetara, at: [40.6600, 14.7150], about: "The potters' town and the anchovy port at the Salerno end." }
  - { name: Agerola, aka: [Bomerano], at: [40.6300, 14.5400], about: "A dairy plateau high behind the coast." }
hubs:
  - { name: Naples Airport, aka: [Capodichino], is: airport, code: NAP, at: [40.8780, 14.2830], by: taxi, minutes: 100, how: "Book a transfer over the mountains, or go by train to Salerno and on by ferry or bus." }
  - { name: Salerno station, is: station, at: [40.6753, 14.7725], by: bus, minutes: 85, how: "SITA buses leave from near the station; in season the ferry from Piazza della Concordia takes 35 minutes." }
  - { name: Amalfi harbour, is: port, at: [40.6325, 14.6015], by: walk, minutes: 5, how: "Ferries tie up beside the bus terminus in Piazza Flavio Gioia." }
dishes:
  - { name: scialatielli ai frutti di mare, for: meal, about: "Short, thick fresh pasta with clams, mussels and prawns." }
  - { name: spaghetti con colatura, for: meal, about: "Dressed with the amber liquid drawn from Cetara's salted anchovies." }
  - { name: totani e patate, for: meal, about: "Flying squid stewed with potatoes, a Praiano speciality." }
  - { name: ndunderi, for: meal, about: "Large, soft ricotta dumplings from Minori." }
  - { name: a delizia al limone, for: snack, about: "A dome of sponge filled and coated with lemon cream." }
  - { name: limoncello, for: drink, diets: [vegetarian, vegan], about: "Lemon peel steeped in spirit and served from the freezer." }
sights:
  - { name: Positano village, aka: [Positano], is: quarter, area: Positano, at: [40.6288, 14.4865], fame: 5, minutes: 100, tags: [views, shopping, architecture], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Pink and peach houses piled up a cliff", about: "Lanes of linen shops and sandal-makers descend to the tiled dome of Santa Maria Assunta." }
  - { name: Amalfi Cathedral, aka: [Duomo di Amalfi, Cloister of Paradise], is: church, area: Amalfi, at: [40.6344, 14.6030], fame: 5, minutes: 60, tags: [architecture, religion, history], setting: indoor, price: 1, hours: "10:00-17:30; Su 12:00-17:30; Nov-Feb 10:00-13:00,14:30-16:30", effort: moderate,
      why: "A striped front above 62 steps", about: "The ticket covers an Arab-style cloister and the marble crypt that holds St Andrew's relics." }
  - { name: Villa Cimbrone, is: garden, area: Ravello, at: [40.6445, 14.6110], fame: 5, minutes: 90, tags: [views, nature], setting: outdoor, price: 2, hours: "09:00-19:00; Nov-Mar 09:00-16:30", effort: moderate,
      why: "Marble busts on the edge of nothing", about: "An English lord's garden of roses and follies, ending at the Terrace of Infinity." }
  - { name: Path of the Gods, aka: [Sentiero degli Dei], is: hike, area: Agerola, at: [40.6297, 14.5395], fame: 4, minutes: 240, tags: [views, nature, adventure], setting: outdoor, price: 0, hours: "24/7", best: morning, effort: hard, kids: dull,
      why: "A mule track 500 m above the sea", about: "About 6 km from Bomerano to Nocelle, where a bus or 1,700 steps lead down to Positano.", tip: "There are unfenced drops, and landslips sometimes close it after rain." }
  - { name: Villa Rufolo, is: garden, area: Ravello, at: [40.6490, 14.6122], fame: 4, minutes: 60, tags: [views, history, architecture], setting: mixed, price: 1, hours: "09:00-19:00; Nov-Mar 09:00-16:30",
      why: "The garden that Wagner put in Parsifal", about: "A thirteenth-century merchant's palace with flower terraces over two domes and a pine." }
  - { name: Spiaggia Grande, is: beach, area: Positano, at: [40.6275, 14.4875], fame: 4, minutes: 120, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Swim out and look back at Positano", about: "Grey shingle under ranks of costly umbrellas, with a free patch in the middle." }
  - { name: Boat trip from Amalfi, is: boat, area: Amalfi, at: [40.6322, 14.5995], fame: 4, minutes: 180, tags: [views, beach], setting: outdoor, price: 4, hours: "Apr-Oct 09:30-18:30", kids: great, book: advised,
      why: "Coves and arches the road never sees", about: "Shared wooden launches follow the cliffs past watchtowers and stop for a swim." }
  - { name: Atrani, is: quarter, area: Amalfi, at: [40.6362, 14.6088], fame: 4, minutes: 60, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Italy's smallest town by area", about: "Covered stairways that Escher drew surround one little square behind the road viaduct." }
  - { name: Fiordo di Furore, is: nature, area: Praiano, at: [40.6142, 14.5545], fame: 3, minutes: 40, tags: [views, beach], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "A slit of sea under a high bridge", about: "The bus stops above a gorge with fishermen's huts; the steps down are sometimes closed." }
  - { name: Emerald Grotto, aka: [Grotta dello Smeraldo], is: nature, area: Praiano, at: [40.6150, 14.5670], fame: 3, minutes: 40, tags: [nature], setting: indoor, price: 2, hours: "Apr-Oct 09:30-15:00", kids: great,
      why: "A cave lit green from under water", about: "A lift drops from the road to a short ride in a rowing boat, in calm seas only." }
  - { name: Paper Museum, aka: [Museo della Carta], is: museum, area: Amalfi, at: [40.6385, 14.5995], fame: 3, minutes: 45, tags: [history, science], setting: indoor, price: 1, hours: "Mar-Oct 10:00-18:00; Nov-Jan 20 Tu-Su 10:00-15:30", kids: great,
      why: "Make a sheet in a medieval mill", about: "Guides open the sluice to set the wooden hammers going." }
  - { name: Valle delle Ferriere, is: hike, area: Amalfi, at: [40.6400, 14.5985], fame: 3, minutes: 190, tags: [nature], setting: outdoor, price: 1, hours: "08:00-16:00", effort: hard,
      why: "Waterfalls and ruined mills in shade", about: "A stepped path climbs through lemon groves to a damp reserve of rare giant ferns." }
  - { name: Fornillo Beach, is: beach, area: Positano, at: [40.6263, 14.4810], fame: 3, minutes: 140, tags: [beach], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Positano's calmer second beach", about: "Pebbles between two towers, ten minutes along a cliff path from the jetty." }
  - { name: Roman Villa of Positano, aka: [MAR Positano], is: museum, area: Positano, at: [40.6284, 14.4869], fame: 3, minutes: 45, tags: [art, history], setting: indoor, price: 2, hours: "10:00-16:00; Apr 15-Oct 09:00-20:00", book: advised,
      why: "Frescoes buried by Vesuvius", about: "Small groups go beneath the church to a brightly painted dining room sealed in AD 79." }
  - { name: Marina Grande beach, is: beach, area: Amalfi, at: [40.6332, 14.6045], fame: 3, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A dip two minutes from the piazza", about: "Amalfi's town shingle has bathing clubs and a small public strip." }
  - { name: Maiori Beach, is: beach, area: Minori and Maiori, at: [40.6475, 14.6405], fame: 3, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The coast's longest, with no steps", about: "Nearly a kilometre of dark sand and fine gravel along a level promenade." }
  - { name: Path of the Lemons, aka: [Sentiero dei Limoni], is: hike, area: Minori and Maiori, at: [40.6502, 14.6385], fame: 3, minutes: 80, tags: [nature, views, food], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "From Maiori to Minori under the fruit", about: "The old way between the towns climbs several hundred steps to the hamlet of Torre." }
  - { name: Ravello Cathedral, aka: [Duomo di Ravello], is: church, area: Ravello, at: [40.6494, 14.6120], fame: 3, minutes: 30, tags: [art, religion], setting: indoor, price: 1, hours: "09:00-17:30; Su 12:00-17:30", kids: dull,
      why: "A mosaic pulpit on six lions", about: "A plain white church with bronze doors of 1179 and a picture of Jonah being swallowed." }
  - { name: Ravello chamber concerts, aka: [Ravello Concert Society], is: show, area: Ravello, at: [40.6482, 14.6128], fame: 2, minutes: 80, tags: [music], setting: indoor, price: 3, hours: "Apr-Jun,Sep-Oct Mo,We 19:30-21:15", best: evening, kids: dull, book: advised,
      why: "Piano recitals under the twin domes", about: "A long-running season held in the former church of the Annunziata.", tip: "Check the calendar, and the time of the last bus down." }
  - { name: Arsenal of Amalfi, aka: [Arsenale della Repubblica], is: museum, area: Amalfi, at: [40.6337, 14.6019], fame: 2, minutes: 30, tags: [history], setting: indoor, price: 1, hours: "We-Su 10:00-16:00",
      why: "Stone vaults where galleys were built", about: "Two medieval aisles with displays on the republic's sea law and the compass." }
  - { name: Piazza del Duomo by night, is: square, area: Amalfi, at: [40.6342, 14.6025], fame: 3, minutes: 50, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Amalfi once the day boats have gone", about: "Take an ice cream from the fountain out along the pier to see the town lit up." }
  - { name: Music on the Rocks, is: nightlife, area: Positano, at: [40.6275, 14.4895], fame: 2, minutes: 90, tags: [nightlife, music], setting: indoor, price: 3, hours: "May-Sep 22:30-03:00", best: evening, kids: "no",
      why: "A dance floor inside the cliff", about: "A cave club at the end of the main beach, going since the 1970s." }
  - { name: Piazza San Gennaro, is: viewpoint, area: Praiano, at: [40.6128, 14.5230], fame: 2, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Late sun over Positano and Capri", about: "A tiled church terrace in Praiano that keeps the light after other towns lose it." }
  - { name: Vietri sul Mare, is: quarter, area: Vietri and Cetara, at: [40.6715, 14.7280], fame: 2, minutes: 75, tags: [art, shopping], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A town covered in its own pottery", about: "Workshops along Corso Umberto sell the plates used all down the coast." }
  - { name: Cetara, is: quarter, area: Vietri and Cetara, at: [40.6470, 14.7010], fame: 2, minutes: 70, tags: [local-life, food, beach], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A village that still lives by fishing", about: "Tuna boats, anchovy shops and a small beach under a watchtower." }
eateries:
  - { name: Pasticceria Pansa, area: Amalfi, at: [40.6341, 14.6027], cuisine: [bakery, cafe], price: 2, serves: [breakfast, snack], diets: [vegetarian], hours: "We-Mo 07:30-22:00; Jan 10-Feb 15 off", why: "Lemon pastries since 1830" }
  - { name: Da Gemma, area: Amalfi, at: [40.6349, 14.6022], cuisine: [italian, seafood], price: 4, serves: [lunch, dinner], hours: "12:30-14:45,19:00-22:30; Jan 10-Feb off", book: advised, why: "Fish soup on a terrace over the street" }
  - { name: Taverna degli Apostoli, area: Amalfi, at: [40.6345, 14.6027], cuisine: [italian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "Apr-Oct Th-Tu 12:00-15:00,19:00-22:30", why: "Tucked beside the cathedral stairs" }
  - { name: Pizzeria Donna Stella, area: Amalfi, at: [40.6362, 14.6015], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Apr-Oct We-Mo 12:00-15:00,18:30-22:00", kids: great, why: "Pizza under a lemon pergola" }
  - { name: Il Tarì, area: Amalfi, at: [40.6360, 14.6017], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "We-Mo 12:00-15:00,19:00-22:00", why: "Scialatielli at family prices" }
  - { name: Trattoria da Maria, area: Amalfi, at: [40.6347, 14.6024], cuisine: [italian, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:00-15:00,18:30-22:30; Nov off", why: "A wood oven just off the square" }
  - { name: A' Paranza, area: Amalfi, at: [40.6368, 14.6085], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "We-Mo 12:30-15:00,19:00-22:30", book: advised, why: "Seafood antipasti in Atrani" }
  - { name: Cumpà Cosimo, area: Ravello, at: [40.6505, 14.6115], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,19:00-22:00; Nov-Feb Mo off", why: "Several pastas on one plate" }
  - { name: Mimì Pizzeria, area: Ravello, at: [40.6475, 14.6112], cuisine: [pizza, italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Apr-Oct 12:30-15:00,19:00-22:30", book: advised, why: "Garden tables on the way to Cimbrone" }
  - { name: Da Vincenzo, area: Positano, at: [40.6290, 14.4825], cuisine: [italian, seafood], price: 3, serves: [lunch, dinner], hours: "Apr-Oct 12:30-15:00,18:30-22:30; Apr-Oct Tu 18:30-22:30", book: advised, why: "One family's kitchen since 1958" }
  - { name: Chez Black, area: Positano, at: [40.6279, 14.4870], cuisine: [italian, seafood], price: 3, serves: [lunch, dinner], hours: "Apr-Oct 12:00-22:30", why: "Sea-urchin spaghetti on the beach" }
  - { name: La Zagara, area: Positano, at: [40.6292, 14.4864], cuisine: [bakery, cafe], price: 2, serves: [breakfast, snack], diets: [vegetarian], hours: "Apr-Oct 08:00-21:00", why: "Cakes and granita under the leaves" }
  - { name: Il Grottino Azzurro, area: Positano, at: [40.6305, 14.4818], cuisine: [italian], price: 2, serves: [lunch, dinner], hours: "Th-Tu 12:30-15:00,19:00-22:00; Jan 10-Feb off", why: "Cannelloni by the upper bus stop" }
  - { name: Da Armandino, area: Praiano, at: [40.6125, 14.5395], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Apr-Oct 12:30-15:30,19:00-22:00", why: "Squid and potatoes at Marina di Praia" }
  - { name: Sal De Riso, area: Minori and Maiori, at: [40.6495, 14.6265], cuisine: [bakery, pizza], price: 2, serves: [breakfast, lunch, dinner, snack], diets: [vegetarian], hours: "08:00-22:00", kids: great, why: "The ricotta and pear cake's home" }
  - { name: Torre Normanna, area: Minori and Maiori, at: [40.6430, 14.6490], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "12:30-14:30,19:00-22:30; Jan 10-Feb off", book: advised, why: "Dinner in a watchtower on the rocks" }
  - { name: Al Convento, area: Vietri and Cetara, at: [40.6478, 14.7005], cuisine: [seafood, pizza], price: 3, serves: [lunch, dinner], hours: "Th-Tu 12:30-15:00,19:30-22:30", why: "Anchovies in every form" }
  - { name: Acquapazza, area: Vietri and Cetara, at: [40.6470, 14.7015], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "Tu-Su 13:00-15:00,20:00-22:30", book: advised, why: "Cetara's tuna, handled with care" }
dayTrips:
  - name: Capri
    at: [40.5510, 14.2430]
    by: ferry
    minutes: 90
    how: "Direct boats run from Amalfi and Positano between April and October. Book the return as well."
    about: "A limestone island of emperors' villas and designer shops, thronged at midday."
    sights:
      - { name: Gardens of Augustus, aka: [Giardini di Augusto], is: garden, at: [40.5473, 14.2432], fame: 4, minutes: 60, tags: [views], setting: outdoor, price: 1, hours: "Apr-Oct 09:30-18:30",
          why: "The classic view of the Faraglioni", about: "Small terraces above the hairpins of Via Krupp, ten minutes from the Piazzetta." }
      - { name: Monte Solaro chairlift, is: ride, at: [40.5555, 14.2220], fame: 4, minutes: 75, tags: [views], setting: outdoor, price: 2, hours: "Apr-Oct 09:30-16:00",
          why: "Single seats to the island's summit", about: "Thirteen minutes with your feet dangling over Anacapri's vegetable plots." }
      - { name: Blue Grotto, aka: [Grotta Azzurra], is: boat, at: [40.5610, 14.2057], fame: 4, minutes: 75, tags: [nature], setting: mixed, price: 2, hours: "Apr-Oct 09:00-16:00",
          why: "Five minutes of electric blue", about: "You lie flat in a rowing boat to get in; queues are long and any swell closes it." }
  - name: Pompeii
    aka: [Pompei]
    at: [40.7497, 14.4850]
    by: bus
    minutes: 100
    how: "Coach tours cross the mountains from Amalfi. On your own, take a train from Salerno."
    about: "The Roman town that Vesuvius buried in a day."
    sights:
      - { name: Pompeii ruins, aka: [Pompeii, Scavi di Pompei], is: ruins, at: [40.7485, 14.4828], fame: 4, minutes: 210, tags: [history, art], setting: outdoor, price: 2, hours: "09:00-17:00; Apr-Oct 09:00-19:00; Jan 1 off", effort: moderate, book: advised,
          why: "Whole streets stopped in AD 79", about: "Baths, bars, painted houses and casts of the dead, spread over rough paving with little shade." }
      - { name: Villa of the Mysteries, aka: [Villa dei Misteri], is: ruins, at: [40.7537, 14.4775], fame: 3, minutes: 40, tags: [art, history], setting: mixed, price: 1, hours: "09:00-16:00; Apr-Oct 09:00-18:00; Jan 1 off",
          why: "A life-size rite on blood-red walls", about: "The site's finest fresco lies outside the walls and needs the wider ticket." }
  - name: Paestum
    at: [40.4220, 15.0050]
    by: train
    minutes: 140
    how: "Reach Salerno by ferry or bus, ride the regional train for 35 minutes and walk ten more."
    about: "A Greek colony on the plain where buffalo mozzarella is made."
    sights:
      - { name: Temples of Paestum, is: ruins, at: [40.4200, 15.0060], fame: 3, minutes: 120, tags: [history, architecture], setting: outdoor, price: 2, hours: "08:30-19:00; Jan 1 off",
          why: "Three Doric temples in a meadow", about: "They have stood for about 2,500 years and draw few crowds." }
      - { name: Paestum Museum, is: museum, at: [40.4230, 15.0072], fame: 3, minutes: 60, tags: [art, history], setting: indoor, price: 0, hours: "Tu-Su 08:30-19:00; Jan 1 off",
          why: "The painted Tomb of the Diver", about: "Temple carvings and tomb slabs, on the same ticket as the site." }
