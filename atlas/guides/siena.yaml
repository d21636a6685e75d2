name: Siena
aka: [Sienna, Sienne]
depth: short
country: IT
region: europe
timeZone: Europe/Rome
at: [43.3190, 11.3310]
categories: [city]
tagline: A Gothic city on three ridges
expect: >-
  Siena stopped growing after the plague of 1348 and has kept its brick streets and seventeen rival districts.
  Nearly every walk goes up or down, and the town is at its best after the day visitors leave. The Palio on 2 July and 16 August fills it and disrupts opening hours.
highlights: [Sitting on the slope of the Campo, The cathedral's inlaid marble floor, Pici and Chianti in a brick cellar]
bestMonths: [4, 5, 6, 9, 10]
nights: [1, 3]
climate:
  highC: [9, 10, 14, 17, 22, 27, 30, 30, 25, 19, 13, 9]
  lowC: [2, 2, 5, 8, 12, 15, 18, 18, 14, 11, 7, 3]
  rainDays: [7, 7, 7, 9, 8, 6, 3, 4, 6, 8, 10, 8]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 18, accessMinutes: 12, advice: "The centre is closed to visitors' cars, so expect to walk. Escalators rise from the station and the Santa Caterina and San Francesco car parks." }
areas:
  - { name: Old Town, at: [43.3180, 11.3310], stay: true, about: "The steep lanes around the Campo and the cathedral." }
  - { name: Camollia, at: [43.3215, 11.3270], stay: true, about: "The northern ridge, handy for coaches and the fortress." }
hubs:
  - { name: Siena station, is: station, at: [43.3316, 11.3228], by: bus, minutes: 20, how: "Take a bus, or the escalators through the shopping centre and a 20-minute walk." }
  - { name: Piazza Gramsci coach stop, is: coach, at: [43.3233, 11.3280], by: walk, minutes: 10, how: "Fast coaches from Florence stop here or in Via Tozzi, at the edge of the old town." }
  - { name: Florence Airport, is: airport, code: FLR, at: [43.8025, 11.2010], by: bus, minutes: 120, how: "Ride the tram into Florence and change to the fast Siena coach." }
dishes:
  - { name: pici all'aglione, for: meal, diets: [vegetarian], about: "Fat hand-rolled noodles with tomato and mild giant garlic." }
  - { name: panforte, for: snack, diets: [vegetarian], about: "A dense spiced slab of almonds, honey and candied peel." }
  - { name: ricciarelli, for: snack, diets: [vegetarian], about: "Soft almond biscuits with a cracked sugar crust." }
sights:
  - { name: Piazza del Campo, is: square, area: Old Town, at: [43.3184, 11.3316], fame: 5, minutes: 45, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The shell-shaped square of the Palio", about: "Nine segments of brick slope down to the town hall, and people sit on them like a beach." }
  - { name: Siena Cathedral, aka: [Duomo di Siena], is: church, area: Old Town, at: [43.3175, 11.3287], fame: 5, minutes: 80, tags: [art, architecture, religion], setting: indoor, price: 2, hours: "Mo-Sa 10:30-17:30; Su 13:30-17:30", book: advised,
      why: "Striped marble and a pictured floor", about: "Works by Donatello, Michelangelo and Bernini, with Pinturicchio's bright library off the nave.", tip: "The whole floor is uncovered only in July and from mid-August into autumn." }
  - { name: Palazzo Pubblico, aka: [Museo Civico], is: palace, area: Old Town, at: [43.3181, 11.3322], fame: 4, minutes: 70, tags: [art, history], setting: indoor, price: 2, hours: "10:00-18:00",
      why: "Frescoed chambers of the old republic", about: "The town hall was painted by Simone Martini and Ambrogio Lorenzetti as a lesson to councillors." }
  - { name: Torre del Mangia, is: viewpoint, area: Old Town, at: [43.3183, 11.3324], fame: 4, minutes: 50, tags: [views], setting: mixed, price: 2, hours: "10:00-13:00,14:00-16:00; Mar-Oct 10:00-13:00,14:30-18:30", effort: hard,
      why: "About 400 steps over the rooftops", about: "A narrow stair winds up the town hall's tower to the bell.", tip: "Slots are few, so get a ticket first thing. It shuts in bad weather." }
  - { name: Cathedral Museum, aka: [Museo dell'Opera del Duomo, Facciatone], is: museum, area: Old Town, at: [43.3172, 11.3298], fame: 4, minutes: 80, tags: [art, views], setting: mixed, price: 2, hours: "10:30-17:30", effort: moderate,
      why: "Duccio's Maestà and a wall-top view", about: "It occupies the giant nave that was abandoned after the plague." }
  - { name: Santa Maria della Scala, is: museum, area: Old Town, at: [43.3168, 11.3284], fame: 4, minutes: 90, tags: [history, art], setting: indoor, price: 1, hours: "We-Mo 10:00-17:00",
      why: "A pilgrims' hospital dug into the hill", about: "Frescoed wards lead down to chapels and tunnels of Etruscan finds." }
  - { name: Baptistery of San Giovanni, is: church, area: Old Town, at: [43.3181, 11.3294], fame: 3, minutes: 25, tags: [art, religion], setting: indoor, price: 2, hours: "10:30-17:30",
      why: "A font by Donatello and Ghiberti", about: "A painted hall beneath the cathedral's east end, included in its combined pass." }
  - { name: Basilica of San Domenico, is: church, area: Camollia, at: [43.3198, 11.3267], fame: 3, minutes: 30, tags: [religion], setting: indoor, price: 0, hours: "09:00-18:00",
      why: "St Catherine's head in a reliquary", about: "A barn-like brick church facing the cathedral across a valley." }
  - { name: Pinacoteca Nazionale, is: gallery, area: Old Town, at: [43.3157, 11.3306], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 1, hours: "Tu-Sa 09:00-19:00; Su,Mo 09:00-13:00", kids: dull,
      why: "Room after room of gold-ground saints", about: "Sienese painting from Duccio to Beccafumi in a Gothic mansion." }
  - { name: Medici Fortress, aka: [Fortezza Medicea], is: viewpoint, area: Camollia, at: [43.3218, 11.3235], fame: 3, minutes: 40, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A level rampart walk with a skyline", about: "Florence built it to hold the conquered city down; joggers have it now." }
  - { name: Orto de' Pecci, is: garden, area: Old Town, at: [43.3148, 11.3358], fame: 2, minutes: 45, tags: [nature, animals], setting: outdoor, price: 0, hours: "Tu-Su 09:00-17:00", kids: great, effort: moderate,
      why: "Goats and vegetables inside the walls", about: "A farmed valley run by a co-operative, just below the market square." }
  - { name: Fontebranda, is: landmark, area: Camollia, at: [43.3194, 11.3277], fame: 2, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "A 13th-century fountain house", about: "Three Gothic arches shelter a pool fed by medieval tunnels." }
eateries:
  - { name: Osteria Le Logge, area: Old Town, at: [43.3187, 11.3335], cuisine: [tuscan], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:30-14:30,19:30-22:30", book: advised, why: "Dinner among an old grocer's cabinets" }
  - { name: La Taverna di San Giuseppe, area: Old Town, at: [43.3149, 11.3315], cuisine: [tuscan], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-14:30,19:00-21:30", book: required, why: "Steak and truffles under brick vaults" }
  - { name: Antica Trattoria Papei, area: Old Town, at: [43.3173, 11.3326], cuisine: [tuscan], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,19:00-22:00", why: "Pici and boar behind the town hall" }
  - { name: Nannini, area: Old Town, at: [43.3201, 11.3310], cuisine: [cafe], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-20:00", why: "Panforte by the slice at the bar" }
