name: Brussels
aka: [Bruxelles, Brussel, Brüssel, Bruselas]
depth: short
country: BE
region: europe
timeZone: Europe/Brussels
at: [50.8467, 4.3525]
categories: [city]
tagline: Gilded guilds, comics and sour beer
expect: "Brussels has one magnificent square and, around it, a jumble of art nouveau houses, office blocks and very good bars. It is bilingual on paper and mostly French-speaking in practice. Museums shut on Mondays, rain is never far off, and the areas round Midi and Nord stations need care at night."
highlights: [The Grand-Place lit up, Horta's own staircase, Chips in a cone and a glass of gueuze]
bestMonths: [4, 5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [6, 7, 11, 15, 18, 21, 23, 23, 20, 15, 10, 7]
  lowC: [1, 2, 4, 6, 9, 12, 14, 14, 11, 8, 5, 2]
  rainDays: [13, 12, 11, 9, 10, 10, 10, 10, 10, 11, 12, 14]
closingDays: Jan 1,Dec 25 off
transport: { mode: metro, kmh: 22, accessMinutes: 12, advice: "Tap a bank card on the metro, trams and buses. Stops have both a French and a Dutch name." }
areas:
  - { name: Lower Town, at: [50.8475, 4.3510], stay: true, about: "The old trading streets round the Grand-Place and Sainte-Catherine." }
  - { name: Upper Town, aka: [Sablon], at: [50.8415, 4.3570], stay: true, about: "Palaces and museums on the ridge, sloping to the Marolles." }
  - { name: Saint-Gilles, at: [50.8255, 4.3530], about: "Art nouveau streets south of the ring." }
  - { name: European quarter, at: [50.8405, 4.3850], about: "EU offices that empty at weekends." }
  - { name: Heysel, at: [50.8950, 4.3400], about: "The grounds of the 1958 World's Fair." }
hubs:
  - { name: Brussels Airport, aka: [Zaventem], is: airport, code: BRU, at: [50.8980, 4.4830], by: train, minutes: 35, how: "Trains from under the terminal reach Central station in about 20 minutes." }
  - { name: Brussels-Midi, aka: [Brussel-Zuid], is: station, at: [50.8358, 4.3365], by: train, minutes: 18, how: "Change from international trains to any local one calling at Central." }
dishes:
  - { name: moules-frites, for: meal, about: "A pot of mussels with celery, and twice-fried chips." }
  - { name: a Brussels waffle, for: snack, diets: [vegetarian], about: "The light, rectangular kind, dusted with sugar." }
  - { name: gueuze, for: drink, about: "A tart, sparkling blend of wild-fermented beers." }
sights:
  - { name: Grand-Place, aka: [Grote Markt], is: square, area: Lower Town, at: [50.8467, 4.3525], fame: 5, minutes: 40, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Guild houses trimmed in gold", about: "The trades rebuilt them within a few years of the French bombardment of 1695." }
  - { name: Atomium, is: landmark, area: Heysel, at: [50.8949, 4.3415], fame: 5, minutes: 100, tags: [architecture, views], setting: indoor, price: 2, hours: "10:00-18:00", kids: great, everyDay: true,
      why: "An iron crystal 102 metres tall", about: "Escalators run through the tubes between its steel spheres." }
  - { name: Manneken Pis, is: landmark, area: Lower Town, at: [50.8450, 4.3500], fame: 4, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "A very small boy with a big wardrobe", about: "The fountain is dressed up on about half the days of the year." }
  - { name: Royal Saint-Hubert Galleries, is: shop, area: Lower Town, at: [50.8475, 4.3545], fame: 4, minutes: 30, tags: [shopping, architecture], setting: indoor, price: 0, hours: "24/7",
      why: "The arcade where pralines began", about: "Chocolate shops line a glass-roofed street of 1847." }
  - { name: Magritte Museum, is: gallery, area: Upper Town, at: [50.8425, 4.3587], fame: 4, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "Tu-Fr 10:00-17:00; Sa,Su 11:00-18:00; May 1,Nov 1,Nov 11 off",
      why: "The surrealist in a bowler hat", about: "Three dark floors follow him from advertising jobs to The Empire of Light." }
  - { name: Old Masters Museum, aka: [Royal Museums of Fine Arts of Belgium], is: gallery, area: Upper Town, at: [50.8417, 4.3580], fame: 4, minutes: 100, tags: [art], setting: indoor, price: 2, hours: "Tu-Fr 10:00-17:00; Sa,Su 11:00-18:00; May 1,Nov 1,Nov 11 off", kids: dull,
      why: "A room of Bruegels", about: "Flemish painting leads on to giant Rubens altarpieces and David's dead Marat." }
  - { name: Horta Museum, is: museum, area: Saint-Gilles, at: [50.8242, 4.3555], fame: 4, minutes: 60, tags: [architecture], setting: indoor, price: 2, hours: "Tu-Fr 14:00-17:30; Sa,Su 11:00-17:30", book: required, kids: dull,
      why: "Art nouveau down to the door handles", about: "The architect's house winds up round a golden skylight." }
  - { name: Musical Instruments Museum, is: museum, area: Upper Town, at: [50.8428, 4.3590], fame: 3, minutes: 80, tags: [music], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; May 1,Nov 1,Nov 11 off", kids: great,
      why: "Hear Mr Sax's odder inventions", about: "Headphones play the exhibits in a black iron department store." }
  - { name: Comics Art Museum, aka: [Belgian Comic Strip Center], is: museum, area: Lower Town, at: [50.8510, 4.3600], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "Tintin and the Smurfs at home", about: "Drawings hang in a fabric warehouse designed by Horta." }
  - { name: Mont des Arts, is: viewpoint, area: Upper Town, at: [50.8437, 4.3568], fame: 3, minutes: 20, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The town hall spire over a garden", about: "Buskers play on the steps between the upper and lower town." }
  - { name: Brussels Cathedral, aka: [Cathedral of St. Michael and St. Gudula], is: church, area: Lower Town, at: [50.8479, 4.3597], fame: 3, minutes: 30, tags: [religion], setting: indoor, price: 0, hours: "Mo-Fr 08:00-18:00; Sa 08:00-15:30; Su 14:00-18:00",
      why: "Habsburg glass and royal weddings", about: "An oak pulpit shows Adam and Eve chased by a skeleton." }
  - { name: Jeu de Balle flea market, is: market, area: Upper Town, at: [50.8370, 4.3457], fame: 3, minutes: 50, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "09:00-14:00", best: morning,
      why: "House clearances tipped on to cobbles", about: "Dealers have come to this Marolles square daily since 1873." }
  - { name: Cinquantenaire Park, is: park, area: European quarter, at: [50.8407, 4.3915], fame: 3, minutes: 45, tags: [nature, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Lawns before a triple arch", about: "Leopold II finished the monument with profits from the Congo." }
  - { name: Parlamentarium, is: museum, area: European quarter, at: [50.8400, 4.3742], fame: 3, minutes: 80, tags: [history], setting: indoor, price: 0, hours: "10:00-18:00; Mo 13:00-18:00", book: advised,
      why: "The EU explained in 24 languages", about: "The Parliament's visitor centre asks for ID at the door." }
eateries:
  - { name: Fin de Siècle, area: Lower Town, at: [50.8488, 4.3468], cuisine: [belgian], price: 2, serves: [lunch, dinner], hours: "12:00-23:00",
      why: "Stoemp and rabbit at shared tables" }
  - { name: Chez Léon, area: Lower Town, at: [50.8481, 4.3540], cuisine: [belgian], price: 2, serves: [lunch, dinner], hours: "12:00-22:30", kids: great,
      why: "Mussels since 1893" }
  - { name: Noordzee, aka: [Mer du Nord], area: Lower Town, at: [50.8502, 4.3473], cuisine: [seafood], price: 1, serves: [lunch], hours: "Tu-Su 11:00-18:00",
      why: "Shrimp croquettes on the pavement" }
  - { name: Maison Antoine, area: European quarter, at: [50.8368, 4.3813], cuisine: [street-food], price: 1, serves: [lunch, dinner, snack], hours: "11:30-24:00",
      why: "Beef-fat chips on Place Jourdan" }
  - { name: Maison Dandoy, area: Lower Town, at: [50.8460, 4.3517], cuisine: [cafe], price: 2, serves: [snack], diets: [vegetarian], hours: "11:00-18:00",
      why: "Waffles with a knife and fork" }
  - { name: À la Mort Subite, area: Lower Town, at: [50.8487, 4.3563], cuisine: [bar], price: 1, serves: [drinks], hours: "Mo-Sa 12:00-23:00",
      why: "Cherry beer in a 1928 mirror hall" }
