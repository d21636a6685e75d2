name: Geneva
aka: [Genève, Genf, Ginebra, Ginevra]
depth: short
country: CH
region: europe
timeZone: Europe/Zurich
at: [46.2050, 6.1460]
categories: [city]
tagline: Diplomats, watches and one tall fountain
expect: "Calvin's French-speaking city is small, sober and very international, at the point where the Rhône leaves the lake. Its best visits are to institutions, and the UN needs booking well ahead. Prices are among the highest anywhere and Sundays are dead, but hotel guests ride public transport free."
highlights: [Spray from the Jet d'Eau, Particle physics at CERN, Fondue on the Pâquis pier]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [5, 7, 12, 16, 20, 24, 27, 26, 21, 16, 9, 6]
  lowC: [-1, -1, 2, 5, 9, 13, 15, 14, 11, 7, 3, 0]
  rainDays: [10, 8, 8, 9, 10, 9, 8, 8, 8, 10, 10, 10]
closingDays: Jan 1,Dec 25 off
transport: { mode: tram, kmh: 18, accessMinutes: 10, advice: "Your accommodation issues a card for the trams, buses and yellow shuttle boats. Tram 18 goes to CERN." }
areas:
  - { name: Old Town, aka: [Left Bank], at: [46.2010, 6.1480], stay: true, about: "The cathedral hill and the shops below it." }
  - { name: Pâquis, at: [46.2110, 6.1500], stay: true, about: "Grand hotels on the quay with a seedy, lively quarter behind." }
  - { name: Nations, at: [46.2260, 6.1410], about: "International bodies set in parkland." }
  - { name: Carouge, at: [46.1840, 6.1400], about: "A low town built by the kings of Sardinia." }
  - { name: Meyrin, at: [46.2335, 6.0560], about: "Fields on the French border." }
hubs:
  - { name: Geneva Airport, is: airport, code: GVA, at: [46.2305, 6.1090], by: train, minutes: 25, how: "Every train stops at Cornavin, seven minutes away." }
  - { name: Genève-Cornavin, is: station, at: [46.2102, 6.1425], by: walk, minutes: 10, how: "Rue du Mont-Blanc runs down to the lake." }
dishes:
  - { name: perch fillets, for: meal, about: "Small lake fish in butter, with chips." }
  - { name: fondue moitié-moitié, for: meal, about: "Half Gruyère and half Vacherin." }
  - { name: longeole, for: meal, about: "A slow-cooked pork sausage with fennel seed." }
sights:
  - { name: Jet d'Eau, is: landmark, area: Old Town, at: [46.2074, 6.1559], fame: 5, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "10:00-16:00; May-Sep 10 09:00-23:00; Nov off", kids: great, everyDay: true,
      why: "A plume of lake 140 metres high", about: "It is switched off in strong wind or frost." }
  - { name: St Pierre Cathedral, is: church, area: Old Town, at: [46.2011, 6.1485], fame: 4, minutes: 55, tags: [religion, views], setting: indoor, price: 0, hours: "Mo-Sa 10:00-17:30; Su 12:00-17:30",
      why: "Calvin's chair in a bare nave", about: "The towers and the excavations underneath are paid extras." }
  - { name: Palais des Nations, aka: [Palace of Nations], is: landmark, area: Nations, at: [46.2266, 6.1385], fame: 5, minutes: 100, tags: [history], setting: indoor, price: 2, hours: "Mo-Fr 09:30-16:30; Dec 20-Jan 5 off", book: required, kids: dull,
      why: "The UN's European halls", about: "Guided tours need a passport, and the booking names the entrance to use." }
  - { name: CERN Science Gateway, aka: [CERN], is: museum, area: Meyrin, at: [46.2335, 6.0557], fame: 5, minutes: 160, tags: [science], setting: indoor, price: 0, hours: "Tu-Su 09:00-17:00", kids: great, book: advised,
      why: "The collider explained by its builders", about: "Exhibitions are at ground level, and places on tours are given out on the day." }
  - { name: Red Cross Museum, aka: [International Red Cross and Red Crescent Museum], is: museum, area: Nations, at: [46.2274, 6.1370], fame: 4, minutes: 95, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Millions of prisoners' index cards", about: "Life-size witnesses speak about war and disaster." }
  - { name: Place du Bourg-de-Four, is: quarter, area: Old Town, at: [46.2003, 6.1492], fame: 4, minutes: 50, tags: [history], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Café tables on the old marketplace", about: "Houses were raised by extra floors to lodge Protestant refugees." }
  - { name: Bains des Pâquis, is: beach, area: Pâquis, at: [46.2103, 6.1545], fame: 4, minutes: 75, tags: [local-life, wellness], setting: outdoor, price: 1, hours: "09:00-21:00", best: sunset, kids: great,
      why: "The one place all Geneva mixes", about: "The pier has swimming in summer and saunas in winter." }
  - { name: Patek Philippe Museum, is: museum, area: Old Town, at: [46.1980, 6.1380], fame: 3, minutes: 90, tags: [art, science], setting: indoor, price: 2, hours: "Tu-Fr 14:00-18:00; Sa 10:00-18:00", kids: dull,
      why: "Five centuries of watches", about: "Enamelled cases and singing birds fill four hushed floors." }
  - { name: Reformation Wall, aka: [Parc des Bastions], is: park, area: Old Town, at: [46.2002, 6.1459], fame: 3, minutes: 30, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "Four stern giants and outdoor chess", about: "The monument is set into the old ramparts." }
  - { name: Botanical Garden, is: garden, area: Nations, at: [46.2265, 6.1470], fame: 3, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:00; Apr-Oct 24 08:00-19:30", kids: great,
      why: "Glasshouses, deer and a strange carousel", about: "It can be reached along the lakeside parks." }
  - { name: Carouge market, is: market, area: Carouge, at: [46.1842, 6.1402], fame: 3, minutes: 70, tags: [food, shopping], setting: outdoor, price: 0, hours: "We,Sa 07:00-13:00", best: morning,
      why: "Stalls in a little piece of Piedmont", about: "Craft workshops line the streets round the square." }
  - { name: Maison Tavel, is: museum, area: Old Town, at: [46.2015, 6.1470], fame: 2, minutes: 45, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 11:00-18:00",
      why: "The walled city modelled in metal", about: "The relief fills the attic of Geneva's oldest house." }
eateries:
  - { name: Buvette des Bains, area: Pâquis, at: [46.2104, 6.1542], cuisine: [swiss], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:00",
      why: "A cheap daily dish on the pier" }
  - { name: Café du Soleil, area: Nations, at: [46.2215, 6.1235], cuisine: [swiss], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-14:00,18:30-22:00", book: advised,
      why: "The residents' choice for fondue" }
  - { name: Les Armures, area: Old Town, at: [46.2013, 6.1473], cuisine: [swiss], price: 3, serves: [lunch, dinner], hours: "12:00-22:00",
      why: "Raclette beside the old cannon" }
  - { name: Chez Ma Cousine, area: Old Town, at: [46.2005, 6.1495], cuisine: [chicken], price: 1, serves: [lunch, dinner], hours: "11:30-22:00", kids: great,
      why: "Half a chicken at a fair price" }
