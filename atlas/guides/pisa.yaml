name: Pisa
aka: [Pise]
depth: short
country: IT
region: europe
timeZone: Europe/Rome
at: [43.7180, 10.4000]
categories: [city]
tagline: White marble, slightly off the vertical
expect: >-
  Most visitors see one lawn and leave, and its four marble buildings do deserve half a day.
  Ten minutes south is a quieter student town on the Arno with arcades and cheap trattorias. Watch your pockets at the station and around the tower.
highlights: [The tilting climb up the tower, The echo in the Baptistery, Dusk along the Arno]
bestMonths: [4, 5, 6, 9, 10]
nights: [1, 2]
climate:
  highC: [12, 13, 16, 19, 23, 27, 30, 30, 26, 21, 16, 12]
  lowC: [3, 3, 5, 8, 12, 15, 18, 18, 15, 12, 7, 4]
  rainDays: [8, 7, 7, 8, 6, 4, 2, 3, 6, 9, 10, 9]
closingDays: Dec 25 off
transport: { mode: bus, kmh: 15, accessMinutes: 10, advice: "The town is flat, and the walk from the station to the tower takes 25 minutes. Buses accept bank cards." }
areas:
  - { name: Piazza dei Miracoli, at: [43.7225, 10.3955], about: "The cathedral lawn in the north-west corner of the walls." }
  - { name: Old Town, at: [43.7165, 10.4020], stay: true, about: "Arcades, market squares and palaces on both banks of the Arno." }
hubs:
  - { name: Pisa Airport, aka: [Galileo Galilei Airport], is: airport, code: PSA, at: [43.6985, 10.4000], by: train, minutes: 25, how: "The PisaMover shuttle reaches the central station in five minutes." }
  - { name: Pisa Centrale, is: station, at: [43.7085, 10.3985], by: walk, minutes: 15, how: "Walk up Corso Italia and cross the Ponte di Mezzo." }
dishes:
  - { name: cecina, for: snack, diets: [vegetarian, vegan], about: "A thin chickpea pancake from the pizza oven, with black pepper." }
  - { name: pappardelle al cinghiale, for: meal, about: "Broad pasta with wild boar stewed in red wine." }
  - { name: torta co' bischeri, for: snack, about: "A tart of rice, chocolate and pine nuts with a toothed edge." }
sights:
  - { name: Leaning Tower of Pisa, aka: [Torre di Pisa], is: landmark, area: Piazza dei Miracoli, at: [43.7230, 10.3966], fame: 5, minutes: 60, tags: [architecture, views], setting: mixed, price: 2, hours: "09:00-18:00; Apr-Sep 09:00-20:00", everyDay: true, best: morning, effort: moderate, book: required,
      why: "Worn steps that tip you side to side", about: "The cathedral's bell tower began to sink in the 1170s and leans about four degrees.", tip: "Children under eight may not climb, and all bags go in the cloakroom first." }
  - { name: Pisa Cathedral, aka: [Duomo di Pisa], is: church, area: Piazza dei Miracoli, at: [43.7233, 10.3954], fame: 5, minutes: 45, tags: [religion, architecture, art], setting: indoor, price: 0, hours: "Mo-Sa 10:00-18:00; Su 13:00-18:00",
      why: "A sea republic's wealth in marble", about: "Tiers of arcades outside, and Giovanni Pisano's crowded pulpit within.", tip: "A ticket to any other monument on the lawn admits you." }
  - { name: Pisa Baptistery, is: church, area: Piazza dei Miracoli, at: [43.7233, 10.3941], fame: 4, minutes: 30, tags: [architecture, religion], setting: indoor, price: 1, hours: "09:00-18:00", everyDay: true, kids: great,
      why: "A dome that turns one voice to a chord", about: "Italy's largest baptistery, where attendants sing a few notes to show the echo." }
  - { name: Camposanto, aka: [Camposanto Monumentale], is: landmark, area: Piazza dei Miracoli, at: [43.7240, 10.3949], fame: 4, minutes: 45, tags: [art, history], setting: mixed, price: 1, hours: "09:00-18:00", everyDay: true,
      why: "The Triumph of Death, restored", about: "A burial cloister lined with Roman sarcophagi and frescoes saved after a fire in 1944." }
  - { name: Piazza dei Cavalieri, aka: [Knights' Square], is: square, area: Old Town, at: [43.7195, 10.4001], fame: 4, minutes: 20, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Vasari's patterned palace front", about: "Once the seat of a Medici naval order, now of the Scuola Normale." }
  - { name: Borgo Stretto, is: quarter, area: Old Town, at: [43.7175, 10.4022], fame: 3, minutes: 45, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "The arcades where Pisans stroll", about: "A medieval shopping street with a produce market in the lanes beside it." }
  - { name: Opera del Duomo Museum, is: museum, area: Piazza dei Miracoli, at: [43.7224, 10.3972], fame: 3, minutes: 60, tags: [art, history], setting: indoor, price: 1, hours: "09:00-18:00", everyDay: true,
      why: "Original carvings and a bronze griffin", about: "The cathedral's treasures, around a cloister with a close view of the tower." }
  - { name: Pisa Botanical Garden, aka: [Orto botanico di Pisa], is: garden, area: Piazza dei Miracoli, at: [43.7197, 10.3961], fame: 3, minutes: 60, tags: [nature, science], setting: outdoor, price: 1, hours: "09:00-17:00; Jan 1,Dec 25 off", kids: great,
      why: "Bamboo and shade near the crowds", about: "The university has grown plants on this plot since 1591." }
  - { name: Palazzo Blu, is: gallery, area: Old Town, at: [43.7155, 10.3997], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-19:00",
      why: "Big autumn art shows by the river", about: "A blue mansion with furnished rooms and a canvas by Artemisia Gentileschi." }
  - { name: Santa Maria della Spina, is: landmark, area: Old Town, at: [43.7153, 10.3963], fame: 3, minutes: 15, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A tiny Gothic chapel on the embankment", about: "Its pinnacles and statues are all on the outside, and the door is seldom open." }
  - { name: Ponte di Mezzo, is: viewpoint, area: Old Town, at: [43.7158, 10.4019], fame: 3, minutes: 20, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Ochre palaces curving with the Arno", about: "Students gather on the river walls around the central bridge at dusk." }
  - { name: Tuttomondo, is: landmark, area: Old Town, at: [43.7109, 10.3975], fame: 2, minutes: 15, tags: [art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Keith Haring on a convent wall", about: "Thirty interlocking figures painted in 1989, months before the artist died." }
eateries:
  - { name: Osteria dei Cavalieri, area: Old Town, at: [43.7184, 10.3998], cuisine: [tuscan], price: 2, serves: [lunch, dinner], hours: "Mo,Tu,Th,Fr 12:30-14:00,19:45-22:00; Sa 19:45-22:00", book: advised, why: "Tuscan cooking in a tower house" }
  - { name: Il Montino, area: Old Town, at: [43.7183, 10.4015], cuisine: [pizza], price: 1, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "Mo-Sa 11:30-15:00,18:00-22:00", kids: great, why: "Cecina and pizza down an alley" }
  - { name: Trattoria Sant'Omobono, area: Old Town, at: [43.7171, 10.4011], cuisine: [tuscan], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:30-14:30,19:30-22:00", why: "Salt cod and tripe by the market" }
  - { name: Pasticceria Salza, area: Old Town, at: [43.7180, 10.4023], cuisine: [cafe], price: 2, serves: [breakfast, snack], diets: [vegetarian], hours: "Tu-Su 08:00-20:00", why: "Cakes and coffee under the arcade" }
