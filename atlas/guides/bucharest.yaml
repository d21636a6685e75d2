name: Bucharest
aka: [București, Bucuresti, Bukarest]
depth: short
country: RO
region: europe
timeZone: Europe/Bucharest
at: [44.4340, 26.0990]
categories: [city]
tagline: Faded villas and a dictator's palace
expect: >-
  French-style mansions, tiny Orthodox churches and Ceaușescu's giant boulevards are jumbled together in Romania's capital.
  Garden cafés and big parks soften it, and prices are low. Traffic is among Europe's worst, summers are very hot, and many museums shut on both Monday and Tuesday.
highlights: [The absurd scale of the Parliament, The courtyard of Stavropoleos, Wooden villages beside a lake]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [3, 6, 12, 19, 24, 28, 30, 30, 25, 18, 10, 4]
  lowC: [-5, -3, 1, 6, 10, 14, 16, 16, 11, 6, 2, -3]
  rainDays: [6, 5, 6, 7, 8, 8, 7, 5, 5, 6, 6, 6]
closingDays: Jan 1,Jan 2,Dec 25 off
transport: { mode: metro, kmh: 26, accessMinutes: 14, advice: "The metro beats the traffic, and both it and the buses take bank cards. Use Bolt or Uber in place of street taxis." }
areas:
  - { name: Old Town, aka: [Lipscani], at: [44.4315, 26.1000], stay: true, about: "Merchants' lanes, now bars, noisy until morning." }
  - { name: Calea Victoriei, at: [44.4410, 26.0960], stay: true, about: "The avenue of palaces and grand hotels." }
  - { name: Kiseleff, at: [44.4650, 26.0820], about: "Embassies, museums and lakes to the north." }
hubs:
  - { name: Henri Coandă Airport, aka: [Otopeni], is: airport, code: OTP, at: [44.5708, 26.0780], by: bus, minutes: 55, how: "Bus 100 runs to Piața Unirii, and a train goes to Gara de Nord." }
  - { name: Gara de Nord, is: station, at: [44.4465, 26.0745], by: metro, minutes: 25, how: "Change at Piața Victoriei for Universitate." }
dishes:
  - { name: sarmale, for: meal, about: "Pickled cabbage rolls of pork, with polenta and soured cream." }
  - { name: mici, for: meal, about: "Garlicky skinless sausages off the grill, with mustard." }
  - { name: papanași, for: snack, diets: [vegetarian], about: "Curd doughnuts under cream and jam; one portion feeds two." }
sights:
  - { name: Palace of the Parliament, is: palace, area: Old Town, at: [44.4290, 26.0880], fame: 5, minutes: 100, tags: [history, architecture], setting: indoor, price: 2, hours: "10:00-16:00", book: required, effort: moderate,
      why: "A thousand rooms of marble vanity", about: "A whole district was razed for it, and the tour covers a small fraction.", tip: "You will not get in without a passport or national identity card." }
  - { name: Old Town lanes, aka: [Lipscani], is: quarter, area: Old Town, at: [44.4318, 26.1015], fame: 5, minutes: 70, tags: [history, nightlife, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Banks, inns and a six-floor bookshop", about: "What is left of the trading quarter around Vlad the Impaler's court." }
  - { name: Village Museum, aka: [Dimitrie Gusti National Village Museum], is: museum, area: Kiseleff, at: [44.4722, 26.0768], fame: 4, minutes: 120, tags: [history, architecture], setting: outdoor, price: 1, hours: "09:00-17:00", daylight: true, kids: great,
      why: "Farmhouses from every region", about: "Real cottages, mills and steeples stand by the lake; their interiors shut on Mondays." }
  - { name: Romanian Athenaeum, is: landmark, area: Calea Victoriei, at: [44.4413, 26.0973], fame: 4, minutes: 30, tags: [music, architecture], setting: indoor, price: 1, hours: "12:00-16:00",
      why: "A round concert hall ringed by fresco", about: "Visitors are let in at the side door when no rehearsal is on." }
  - { name: Stavropoleos Monastery, is: church, area: Old Town, at: [44.4318, 26.0988], fame: 4, minutes: 25, tags: [religion, architecture], setting: mixed, price: 0, hours: "08:30-18:00",
      why: "Carved calm among the bars", about: "Nuns keep this painted church of 1724 and its small cloister." }
  - { name: Revolution Square, is: square, area: Calea Victoriei, at: [44.4388, 26.0975], fame: 4, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "The balcony of the last speech", about: "Ceaușescu fled by helicopter from the party building here in December 1989." }
  - { name: Ceaușescu Mansion, aka: [Palatul Primăverii], is: museum, area: Kiseleff, at: [44.4685, 26.0920], fame: 4, minutes: 65, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", book: required,
      why: "Gold taps and a mosaic swimming pool", about: "The ruling couple's home, with their clothes still in the wardrobes." }
  - { name: National Museum of Art of Romania, is: gallery, area: Calea Victoriei, at: [44.4394, 26.0958], fame: 3, minutes: 110, tags: [art], setting: indoor, price: 1, hours: "We-Su 11:00-18:00", kids: dull,
      why: "Icons and early Brâncuși", about: "Romanian and European galleries take a wing each of the royal palace." }
  - { name: Antipa Natural History Museum, is: museum, area: Kiseleff, at: [44.4531, 26.0846], fame: 3, minutes: 90, tags: [science, animals], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "A giant fossil cousin of the elephant", about: "Dioramas run from the Black Sea to the Carpathian caves." }
  - { name: Cișmigiu Gardens, is: park, area: Calea Victoriei, at: [44.4365, 26.0910], fame: 3, minutes: 45, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Chess players under lime trees", about: "The oldest city park has rowing boats in summer." }
  - { name: Macca-Vilacrosse Passage, is: nightlife, area: Old Town, at: [44.4331, 26.0985], fame: 3, minutes: 45, tags: [nightlife, architecture], setting: indoor, price: 0, hours: "10:00-24:00", best: evening,
      why: "A drink under yellow glass", about: "A forked arcade of 1891, filled with cafés and water pipes." }
  - { name: Obor Market, is: market, area: Calea Victoriei, at: [44.4505, 26.1285], fame: 2, minutes: 50, tags: [food, local-life], setting: mixed, price: 0, hours: "07:00-15:00", best: morning,
      why: "Pickles, cheese and a queue for mici", about: "The largest market in town, with few tourists." }
eateries:
  - { name: Caru' cu Bere, area: Old Town, at: [44.4320, 26.0982], cuisine: [romanian], price: 3, serves: [lunch, dinner], hours: "10:00-23:00", book: advised, why: "Pork knuckle in a neo-Gothic beer hall" }
  - { name: Hanu' lui Manuc, area: Old Town, at: [44.4295, 26.1020], cuisine: [romanian], price: 2, serves: [lunch, dinner], hours: "11:00-23:00", kids: great, why: "Grills in a galleried inn of 1808" }
  - { name: Vatra, area: Calea Victoriei, at: [44.4365, 26.0940], cuisine: [romanian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00", why: "Sarmale and polenta by the gardens" }
  - { name: Lacrimi și Sfinți, area: Old Town, at: [44.4299, 26.1030], cuisine: [romanian], price: 3, serves: [lunch, dinner], hours: "Tu-Su 12:30-23:00", why: "A poet's farm produce and wine" }
