name: Split
aka: [Spalato]
depth: short
country: HR
region: europe
timeZone: Europe/Zagreb
at: [43.5085, 16.4390]
categories: [city, beach]
tagline: A town living inside a Roman palace
expect: >-
  Split grew inside the retirement home of the emperor Diocletian, and washing still hangs between his columns.
  A pine hill and beaches are within walking distance, and ferries leave for the islands all day. Summer is hot, crowded and dear; in winter many restaurants close.
highlights: [The Peristyle before the ships arrive, Coffee on the Riva, Swimming below the pines of Marjan]
bestMonths: [5, 6, 9, 10]
nights: [2, 4]
climate:
  highC: [11, 12, 15, 18, 23, 28, 31, 31, 25, 20, 16, 12]
  lowC: [6, 6, 8, 11, 16, 20, 23, 23, 18, 15, 10, 7]
  rainDays: [8, 7, 7, 8, 6, 5, 3, 3, 6, 7, 10, 10]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 18, accessMinutes: 13, advice: "The centre is for pedestrians only. Promet buses serve Marjan, Salona and Klis, with tickets cheaper by app or at kiosks." }
areas:
  - { name: Old Town, at: [43.5083, 16.4400], stay: true, about: "The palace and the Venetian streets beside it." }
  - { name: Marjan, aka: [Veli Varoš], at: [43.5075, 16.4200], stay: true, about: "Fishermen's cottages rising to a forested peninsula." }
  - { name: Solin and Klis, at: [43.5480, 16.5030], about: "The Roman capital and the mountain pass behind the city." }
hubs:
  - { name: Split Airport, is: airport, code: SPU, at: [43.5365, 16.2990], by: bus, minutes: 50, how: "The shuttle coach ends at the harbour bus station." }
  - { name: Split ferry port, is: port, at: [43.5035, 16.4420], by: walk, minutes: 10, how: "Ferries, coaches and trains all stop along the quay south of the palace." }
dishes:
  - { name: pašticada, for: meal, about: "Beef braised with prunes and sweet wine, served with gnocchi." }
  - { name: black risotto, for: meal, about: "Cuttlefish and rice cooked in the ink." }
  - { name: soparnik, for: snack, diets: [vegetarian, vegan], about: "A flat chard pie brushed with garlic and oil." }
sights:
  - { name: Diocletian's Palace, aka: [Peristyle], is: quarter, area: Old Town, at: [43.5082, 16.4402], fame: 5, minutes: 90, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Roman walls with people still in them", about: "Four gates lead to a colonnaded court guarded by an Egyptian sphinx." }
  - { name: Cathedral of Saint Domnius, is: church, area: Old Town, at: [43.5081, 16.4405], fame: 5, minutes: 50, tags: [history, religion, views], setting: mixed, price: 2, hours: "Mo-Sa 09:00-17:00; Su 12:30-17:00", effort: moderate,
      why: "A persecutor's tomb turned church", about: "The emperor's octagonal mausoleum has a bell tower with airy metal stairs." }
  - { name: Palace cellars, is: ruins, area: Old Town, at: [43.5075, 16.4399], fame: 4, minutes: 40, tags: [history], setting: indoor, price: 1, hours: "09:00-17:00", kids: great,
      why: "Vaults that mirror the lost apartments", about: "Centuries of rubbish dropped from above kept these halls intact." }
  - { name: Riva, is: square, area: Old Town, at: [43.5077, 16.4380], fame: 4, minutes: 45, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The nightly parade under the palms", about: "A marble promenade of cafés between the palace wall and the harbour." }
  - { name: Marjan viewpoint, aka: [Prva vidilica], is: viewpoint, area: Marjan, at: [43.5080, 16.4302], fame: 4, minutes: 60, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Town, mountains and islands together", about: "Steps through Varoš reach a terrace, and paths go on to hermits' chapels." }
  - { name: Klis Fortress, is: castle, area: Solin and Klis, at: [43.5600, 16.5235], fame: 4, minutes: 80, tags: [history, views], setting: outdoor, price: 2, hours: "09:30-16:00; Apr-Sep 09:00-19:00", effort: moderate, kids: great,
      why: "Walls along a knife-edge ridge", about: "It held the pass against the Ottomans until 1537 and has unfenced drops." }
  - { name: Meštrović Gallery, aka: [Ivan Meštrović Gallery], is: gallery, area: Marjan, at: [43.5048, 16.4178], fame: 3, minutes: 70, tags: [art], setting: mixed, price: 2, hours: "Tu-Sa 09:00-16:00; May-Sep Tu-Su 09:00-19:00",
      why: "A sculptor's villa facing the sea", about: "Croatia's best-known artist built it as a home and showroom." }
  - { name: Salona, is: ruins, area: Solin and Klis, at: [43.5395, 16.4830], fame: 3, minutes: 100, tags: [history], setting: outdoor, price: 1, hours: "Mo-Sa 09:00-14:00; May-Sep Mo-Sa 09:00-19:00",
      why: "A Roman city among the allotments", about: "An amphitheatre, baths and early Christian graves, with little shade." }
  - { name: Bačvice Beach, is: beach, area: Old Town, at: [43.5022, 16.4470], fame: 3, minutes: 90, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Knee-deep water and ball games", about: "A sandy bay where locals play picigin all year." }
  - { name: Kašjuni Beach, is: beach, area: Marjan, at: [43.5065, 16.4000], fame: 3, minutes: 120, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Clear water under the cliffs", about: "A curve of fine shingle on the south side of the hill." }
  - { name: Green Market, aka: [Pazar], is: market, area: Old Town, at: [43.5075, 16.4417], fame: 3, minutes: 30, tags: [food, local-life], setting: outdoor, price: 0, hours: "07:00-13:00", best: morning,
      why: "Figs, cheese and home-made brandy", about: "Stone tables line the outside of the east wall." }
  - { name: People's Square, aka: [Pjaca, Narodni trg], is: square, area: Old Town, at: [43.5092, 16.4386], fame: 3, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A 24-hour clock over the Iron Gate", about: "The medieval town's centre once it outgrew the palace." }
eateries:
  - { name: Konoba Fetivi, area: Marjan, at: [43.5080, 16.4338], cuisine: [seafood], price: 2, serves: [dinner], hours: "Mar-Nov Tu-Su 16:00-22:30", book: advised, why: "The day's fish from an old Varoš family" }
  - { name: Villa Spiza, area: Old Town, at: [43.5098, 16.4382], cuisine: [croatian], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 13:00-22:00", why: "A handwritten menu at a tiny counter" }
  - { name: Pizzeria Galija, area: Old Town, at: [43.5098, 16.4362], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00", kids: great, why: "Wood-fired pizza that locals grew up on" }
  - { name: Kantun Paulina, area: Old Town, at: [43.5101, 16.4367], cuisine: [balkan], price: 1, serves: [lunch, snack], hours: "Mo-Sa 10:00-22:00", why: "Ćevapi in bread, through a hatch" }
