name: Thessaloniki
aka: [Salonica, Saloniki, Thessalonica]
depth: short
country: GR
region: europe
timeZone: Europe/Athens
at: [40.6330, 22.9415]
categories: [city]
tagline: Byzantine brick and long dinners
expect: >-
  Greece's second city slopes from a walled upper town to a long seafront, with Roman ruins and early churches between its blocks of flats.
  Greeks come for the food and the late nights. There is no town beach, traffic is heavy, and several state sites close on Tuesdays.
highlights: [Sunset from the upper walls, Bougatsa for breakfast, Gold mosaics in the Rotunda]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [10, 12, 15, 19, 25, 30, 32, 32, 27, 21, 16, 11]
  lowC: [2, 3, 5, 8, 13, 18, 20, 20, 16, 12, 7, 3]
  rainDays: [6, 6, 6, 6, 6, 4, 3, 3, 4, 5, 7, 7]
closingDays: Jan 1,Mar 25,May 1,Dec 25,Dec 26 off
transport: { mode: taxi, kmh: 20, accessMinutes: 7, advice: "The lower town is walkable, with a metro line under Egnatia Street. Take a taxi or bus 23 to the upper town and walk down." }
areas:
  - { name: Centre, at: [40.6325, 22.9450], stay: true, about: "Markets, ruins and cafés behind the waterfront." }
  - { name: Ano Poli, at: [40.6415, 22.9570], about: "The Ottoman upper town that escaped the fire of 1917." }
hubs:
  - { name: Thessaloniki Airport, aka: [Makedonia Airport], is: airport, code: SKG, at: [40.5240, 22.9765], by: bus, minutes: 50, how: "Bus 01X runs through the centre day and evening." }
  - { name: Thessaloniki station, is: station, at: [40.6443, 22.9293], by: metro, minutes: 15, how: "Ride two stops to Venizelou." }
dishes:
  - { name: bougatsa, for: snack, diets: [vegetarian], about: "Filo filled with semolina custard, chopped and dusted with cinnamon." }
  - { name: soutzoukakia, for: meal, about: "Grilled cumin meatballs brought by refugees from Smyrna." }
  - { name: mussel pilaf, for: meal, about: "Rice with dill and mussels from the gulf." }
sights:
  - { name: White Tower, is: landmark, area: Centre, at: [40.6264, 22.9484], fame: 5, minutes: 55, tags: [history, views], setting: mixed, price: 1, hours: "08:30-15:30; Apr-Oct 08:00-19:00", effort: moderate, kids: great,
      why: "A spiral ramp up the city's emblem", about: "An Ottoman fort and prison with a roof terrace over the gulf." }
  - { name: Rotunda, aka: [Arch of Galerius and Rotunda], is: landmark, area: Centre, at: [40.6333, 22.9528], fame: 5, minutes: 45, tags: [history, art, architecture], setting: indoor, price: 2, hours: "We-Mo 08:30-15:30",
      why: "A Roman dome with a minaret", about: "Built for the emperor Galerius, whose carved arch stands just downhill." }
  - { name: Trigonion Tower walls, aka: [Trigonion Tower], is: viewpoint, area: Ano Poli, at: [40.6407, 22.9600], fame: 4, minutes: 60, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Olympus across the water on clear days", about: "The terrace at the corner of the Byzantine walls tops a slope of old timber houses." }
  - { name: Church of St Demetrios, aka: [Hagios Demetrios], is: church, area: Centre, at: [40.6388, 22.9478], fame: 4, minutes: 40, tags: [religion, history], setting: indoor, price: 0, hours: "08:00-20:00; Su 11:30-20:00",
      why: "The patron saint's silver shrine", about: "Seventh-century mosaics survive above the Roman bath where he was killed." }
  - { name: Archaeological Museum of Thessaloniki, is: museum, area: Centre, at: [40.6250, 22.9540], fame: 4, minutes: 90, tags: [history, art], setting: indoor, price: 2, hours: "09:00-15:30; May-Oct 09:00-17:00",
      why: "Gold wreaths of ancient Macedon", about: "It also holds the Derveni papyrus, Europe's oldest surviving book." }
  - { name: Aristotelous Square, is: square, area: Centre, at: [40.6323, 22.9408], fame: 4, minutes: 25, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Curved arcades open to the sea", about: "The showpiece of a French plan drawn after the great fire." }
  - { name: Museum of Byzantine Culture, is: museum, area: Centre, at: [40.6239, 22.9550], fame: 3, minutes: 80, tags: [art, history], setting: indoor, price: 2, hours: "We-Mo 08:30-15:30", kids: dull,
      why: "Painted tombs and icons, well lit", about: "A gently rising route through a thousand years of the eastern empire." }
  - { name: Kapani Market, is: market, area: Centre, at: [40.6358, 22.9425], fame: 3, minutes: 40, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 08:00-15:00", best: morning,
      why: "Olives, offal and mountain herbs", about: "The oldest market keeps something of its Ottoman bustle." }
  - { name: New Waterfront, aka: [Nea Paralia, Umbrellas], is: park, area: Centre, at: [40.6218, 22.9508], fame: 4, minutes: 60, tags: [views, art, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Steel umbrellas against the evening sky", about: "Three kilometres of promenade and small themed gardens." }
  - { name: Ladadika, is: nightlife, area: Centre, at: [40.6350, 22.9365], fame: 3, minutes: 70, tags: [nightlife, food], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: dull,
      why: "Bars in the oil merchants' stores", about: "Cobbled blocks by the port that get going after ten." }
  - { name: Hagia Sophia, aka: [Agia Sofia], is: church, area: Centre, at: [40.6328, 22.9469], fame: 3, minutes: 25, tags: [religion, art], setting: indoor, price: 0, hours: "Mo-Sa 08:00-13:00,17:00-19:00",
      why: "The Ascension in ninth-century mosaic", about: "A dark, heavy domed church sunk below the modern street." }
  - { name: Heptapyrgion, aka: [Yedi Kule], is: castle, area: Ano Poli, at: [40.6442, 22.9619], fame: 3, minutes: 40, tags: [history, views], setting: outdoor, price: 1, hours: "We-Mo 08:30-15:30",
      why: "A citadel that was a jail until 1989", about: "Cells and exercise yards stand inside the highest towers of the walls." }
eateries:
  - { name: Bougatsa Bantis, area: Centre, at: [40.6437, 22.9370], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "07:00-13:00", why: "Filo still thrown by hand" }
  - { name: Diagonios, area: Centre, at: [40.6285, 22.9495], cuisine: [greek, grill], price: 2, serves: [lunch, dinner], hours: "Tu-Su 12:30-23:00; Jul 15-Aug 25 off", why: "Gyros and soutzoukakia on white cloths" }
  - { name: Full tou Meze, area: Centre, at: [40.6347, 22.9368], cuisine: [greek], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-24:00", why: "Small plates in a mock grocery" }
  - { name: Tsinari, area: Ano Poli, at: [40.6432, 22.9482], cuisine: [greek], price: 1, serves: [lunch, dinner], hours: "13:00-23:00", why: "Ouzo in an Ottoman coffee house" }
